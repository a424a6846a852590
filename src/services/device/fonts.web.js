import { FONT_FILES } from './fontFiles.js';

// expo-font polls the page's layout to see a font arrive, which slows start-up.
export const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_FILES).map(async ([family, file]) =>
      document.fonts.add(await new FontFace(family, `url("${file.uri ?? file}")`).load()),
    ),
  );
