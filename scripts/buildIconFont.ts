// Cuts the Material Community icon font down to the icons that the app shows.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const ICON_NAMES = `
  alarm alert-outline arrow-left bell-off-outline calendar-clock chevron-right clock-outline close
  cog-outline database-alert-outline delete-outline earth history information-outline
  map-marker-outline minus navigation orbit pause pencil-outline pin pin-outline play plus
  radiobox-blank radiobox-marked refresh rocket-launch-outline satellite-uplink stop
  swap-horizontal theme-light-dark timer-outline weather-night white-balance-sunny widgets-outline
`
  .trim()
  .split(/\s+/);

const SOURCE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const allGlyphs: Record<string, number> = JSON.parse(
  readFileSync(`${SOURCE}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
);

const glyphs = ICON_NAMES.map((name): [string, number] => {
  const codePoint = allGlyphs[name];
  if (!codePoint) throw new Error(`There is no icon named ${name}.`);
  return [name, codePoint];
});

void subsetFont(
  readFileSync(`${SOURCE}/Fonts/MaterialCommunityIcons.ttf`),
  String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
  { targetFormat: 'truetype' },
).then((font) => {
  writeFileSync('assets/fonts/icons.ttf', font);
  writeFileSync(
    'assets/fonts/icons.json',
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
});
