import { useWindowDimensions } from 'react-native';
import { SIZE } from '../constants/theme.js';

/** Whether a small phone or large text leaves less room on a line than the usual layout needs. */
export const useIsCramped = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZE.roomyScreen;
};
