import { Asset } from 'expo-asset';
import { SAMPLE_FILE_NAMES } from '../../lib/sample/addSample.js';
import { sampleFiles } from '../../services/sampleFiles.js';

jest.mock('expo-modules-core', () => ({
  ...jest.requireActual('expo-modules-core'),
  requireNativeModule: () => ({
    downloadAsync: async (uri, hash, type) => `file:///cache/ExponentAsset-${hash}.${type}`,
  }),
}));

/** Returns what `Asset.fromModule` returns for an image in an Android release build. */
function createDrawableAsset() {
  const asset = new Asset({ name: 'page', type: 'jpg', hash: '1a2b', uri: 'assets_sample_page' });
  return Object.assign(asset, { localUri: asset.uri, downloaded: true });
}

beforeEach(() => {
  jest.spyOn(Asset, 'fromModule').mockReturnValue(createDrawableAsset());
});

test('a drawable resource is copied to a file', async () => {
  expect(await sampleFiles.getUri('green-card.jpg')).toBe('file:///cache/ExponentAsset-1a2b.jpg');
});

test.each(SAMPLE_FILE_NAMES)('%s is bundled', async (fileName) => {
  await sampleFiles.getUri(fileName);

  expect(Asset.fromModule).toHaveBeenLastCalledWith(expect.anything());
});
