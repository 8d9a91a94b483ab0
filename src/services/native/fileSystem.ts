import type * as RNFS from 'react-native-fs';

/** The part of react-native-fs that the app uses. */
export type FileSystem = Pick<
  typeof RNFS,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'copyFile'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'readdir'
  | 'unlink'
> & { stat(path: string): Promise<{ size: number }> };

export function getDocumentPath(fileSystem: FileSystem, path: string): string {
  return `${fileSystem.DocumentDirectoryPath}/${path}`;
}

/** The internal cache is the only private directory that react-native-share can serve on Android. */
export function getSharedCopyDirectory(fileSystem: FileSystem, path: string): string {
  return `${fileSystem.CachesDirectoryPath}/shared/${path}`;
}

/** Deletes a file, or a directory with its contents. `unlink` alone rejects for a missing path. */
export async function deleteIfExists(fileSystem: FileSystem, absolutePath: string): Promise<void> {
  if (await fileSystem.exists(absolutePath)) await fileSystem.unlink(absolutePath);
}

/** Also marks an existing directory. The flag is for iOS; Android's manifest disables backups. */
export function createBackupExcludedDirectory(
  fileSystem: FileSystem,
  absolutePath: string,
): Promise<void> {
  return fileSystem.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}
