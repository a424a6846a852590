import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/LookContext';

export const Backdrop = () => (
  <LinearGradient
    colors={usePalette().gradient}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={StyleSheet.absoluteFill}
  />
);
