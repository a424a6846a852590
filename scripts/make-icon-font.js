// Cuts the icons that the app uses out of Material Design Icons, whose whole font is 1.3 MB.
// To add some: npm run icons -- bell-outline cake
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS = 'src/constants/glyphs.json';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const all = readJson(`${SOURCE}/glyphmaps/MaterialCommunityIcons.json`);
const names = [...Object.keys(readJson(GLYPHS)), ...process.argv.slice(2)].sort();

const unknown = names.filter((name) => !all[name]);
if (unknown.length) throw new Error(`No such icon: ${unknown.join(', ')}`);

const font = readFileSync(`${SOURCE}/Fonts/MaterialCommunityIcons.ttf`);
const text = String.fromCodePoint(...names.map((name) => all[name]));
writeFileSync('assets/CareIcons.ttf', await subsetFont(font, text, { targetFormat: 'truetype' }));
writeFileSync(
  GLYPHS,
  `${JSON.stringify(Object.fromEntries(names.map((name) => [name, all[name]])), null, 2)}\n`,
);
