// Writes src/phone/ios/generated. Metro and Jest run it on start, so the output is never stale.
import { createHash } from 'node:crypto';
import { bundleLayouts } from './iosWidgets/bundleLayouts';
import { renderPlanetImages } from './iosWidgets/renderPlanetImages';
import { writeFileIfChanged } from './iosWidgets/writeFileIfChanged';

const ENTRY_DIRECTORY = 'src/phone/ios/entries';
const OUTPUT_DIRECTORY = 'src/phone/ios/generated';

writeFileIfChanged(
  `${OUTPUT_DIRECTORY}/layouts.js`,
  `export const LAYOUTS = ${JSON.stringify(bundleLayouts(ENTRY_DIRECTORY), null, 2)};\n`,
);

const hash = createHash('sha256');
const assetEntries: string[] = [];
for (const [fileName, png] of renderPlanetImages()) {
  writeFileIfChanged(`${OUTPUT_DIRECTORY}/${fileName}`, png);
  hash.update(fileName).update(png);
  assetEntries.push(`  '${fileName}': require('./${fileName}'),\n`);
}
writeFileIfChanged(
  `${OUTPUT_DIRECTORY}/planetAssets.js`,
  `export const PLANET_ASSETS = {\n${assetEntries.join('')}};\n` +
    `export const PLANET_ASSETS_HASH = '${hash.digest('hex')}';\n`,
);
