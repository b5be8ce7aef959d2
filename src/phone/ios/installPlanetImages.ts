import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { PLANET_ASSETS, PLANET_ASSETS_HASH } from './generated/planetAssets';

/** Copies the planet images from the app bundle to `directoryUri`, unless they are up to date. */
export async function installPlanetImages(directoryUri: string): Promise<void> {
  const hashFile = new File(directoryUri, 'planets.hash');
  if (hashFile.exists && (await hashFile.text()) === PLANET_ASSETS_HASH) return;

  for (const [fileName, assetModule] of Object.entries(PLANET_ASSETS)) {
    // In a release build the asset is a file in the app bundle, so this makes no request.
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`Asset ${fileName} has no localUri.`);
    await new File(localUri).copy(new File(directoryUri, fileName), { overwrite: true });
  }
  // Written last, so that the next launch repeats an interrupted copy.
  hashFile.write(PLANET_ASSETS_HASH);
}
