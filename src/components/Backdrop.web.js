import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/LookContext';

// The library's browser version measures itself and draws twice, which every screen would pay for.
export const Backdrop = () => (
  <View
    style={[
      StyleSheet.absoluteFill,
      { backgroundImage: `linear-gradient(to bottom right, ${usePalette().gradient})` },
    ]}
  />
);
