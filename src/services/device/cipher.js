export { subtle } from 'react-native-quick-crypto';
