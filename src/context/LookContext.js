import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme.js';

const LookContext = createContext(PALETTES.light);

export const LookProvider = ({ children }) => (
  <LookContext value={useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light}>{children}</LookContext>
);

export const usePalette = () => useContext(LookContext);

/** Turns `(palette) => styles` into a hook. Each sheet is built once for day and once for night. */
export const themed = (describe) => {
  const sheets = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  };
};
