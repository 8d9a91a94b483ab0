import { getTemporaryImageDirectories } from '../../../src/services/native/getTemporaryImageDirectories';

test("includes Android's external directories", () => {
  const directories = getTemporaryImageDirectories({
    CachesDirectoryPath: '/cache',
    TemporaryDirectoryPath: '/cache',
    ExternalCachesDirectoryPath: '/external/cache',
    ExternalDirectoryPath: '/external/files',
  });

  expect(directories).toEqual([
    '/cache/react-native-image-crop-picker',
    '/external/cache/temp',
    '/external/files/Pictures',
    '/cache/ImageManipulator',
  ]);
});

test('omits the directories that iOS reports as null or undefined', () => {
  const directories = getTemporaryImageDirectories({
    CachesDirectoryPath: '/caches',
    TemporaryDirectoryPath: '/temporary',
    ExternalDirectoryPath: null,
  });

  expect(directories).toEqual([
    '/temporary/react-native-image-crop-picker',
    '/caches/ImageManipulator',
  ]);
});
