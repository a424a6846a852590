import { loadAsync } from 'expo-font';
import { FONT_FILES } from './fontFiles.js';

export const loadFonts = () => loadAsync(FONT_FILES);
