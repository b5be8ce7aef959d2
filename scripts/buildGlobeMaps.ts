// Writes the maps of src/drawing/worlds/data: all of them, or those named as arguments.
import { writeFileSync } from 'node:fs';
import { buildCityLights } from './globeMaps/cityLights';
import { buildCoastlines } from './globeMaps/coastlines';
import { EARTH_CLOUD_TINTS, EARTH_LAND_COVER_TINTS } from './globeMaps/earth';
import { NEPTUNE_TINTS, URANUS_TINTS } from './globeMaps/iceGiants';
import { JUPITER_TINTS } from './globeMaps/jupiter';
import { MARS_TINTS } from './globeMaps/mars';
import { MERCURY_TINTS } from './globeMaps/mercury';
import { buildTintMaps } from './globeMaps/tintMaps';
import { VENUS_CLOUD_TINTS, VENUS_RADAR_TINTS } from './globeMaps/venus';

const OUTPUT_DIRECTORY = 'src/drawing/worlds/data';

const MAP_BUILDERS: Record<string, () => object> = {
  mercury: () => buildTintMaps(MERCURY_TINTS),
  venusClouds: () => buildTintMaps(VENUS_CLOUD_TINTS),
  venusRadar: () => buildTintMaps(VENUS_RADAR_TINTS),
  earthCoastlines: buildCoastlines,
  earthLandCover: () => buildTintMaps(EARTH_LAND_COVER_TINTS),
  earthClouds: () => buildTintMaps(EARTH_CLOUD_TINTS),
  earthLights: buildCityLights,
  mars: () => buildTintMaps(MARS_TINTS),
  jupiter: () => buildTintMaps(JUPITER_TINTS),
  uranus: () => buildTintMaps(URANUS_TINTS),
  neptune: () => buildTintMaps(NEPTUNE_TINTS),
};

const allNames = Object.keys(MAP_BUILDERS);
const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  const buildMap = MAP_BUILDERS[name];
  if (!buildMap) throw new Error(`Unknown map "${name}"; expected one of ${allNames.join(', ')}`);
  const json = `${JSON.stringify(buildMap(), null, 1)}\n`;
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.json`, json);
  console.log(`${name}.json: ${json.length} bytes`);
}
