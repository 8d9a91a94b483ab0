interface SystemDirectories {
  CachesDirectoryPath: string;
  TemporaryDirectoryPath: string;
  /** The app's own directories on Android's external storage. iOS has neither. */
  ExternalCachesDirectoryPath?: string | null;
  ExternalDirectoryPath?: string | null;
}

/**
 * Returns every directory where react-native-image-crop-picker and expo-image-manipulator write
 * copies of a picked image. The picker's own `clean` covers only the first.
 */
export function getTemporaryImageDirectories(directories: SystemDirectories): string[] {
  return [
    [directories.TemporaryDirectoryPath, 'react-native-image-crop-picker'],
    [directories.ExternalCachesDirectoryPath, 'temp'],
    [directories.ExternalDirectoryPath, 'Pictures'],
    [directories.CachesDirectoryPath, 'ImageManipulator'],
  ].flatMap(([parent, name]) => (parent ? [`${parent}/${name}`] : []));
}
