import type { FileSystem } from '../../../src/services/native/fileSystem';

/**
 * An in-memory react-native-fs with iOS's rules, which are the stricter: a destination must not
 * exist, and its directory must. `files` maps absolute paths to contents.
 */
export function createFakeFileSystem(initialFiles: Record<string, string> = {}) {
  const files = new Map(Object.entries(initialFiles));
  const directories = new Set<string>();
  const backupExcludedDirectories = new Set<string>();

  function findPaths(path: string): string[] {
    return [...files.keys(), ...directories].filter(
      (candidate) => candidate === path || candidate.startsWith(`${path}/`),
    );
  }

  function readFile(path: string): string {
    const content = files.get(path);
    if (content === undefined) throw new Error(`ENOENT: ${path}`);
    return content;
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    const directory = destinationPath.slice(0, destinationPath.lastIndexOf('/'));
    if (findPaths(directory).length === 0) throw new Error(`ENOENT: ${directory}`);
    if (files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    files.set(destinationPath, readFile(sourcePath));
  }

  const fileSystem: FileSystem = {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    TemporaryDirectoryPath: '/temporary',
    copyFile,
    exists: async (path) => findPaths(path).length > 0,
    stat: async (path) => ({ size: readFile(path).length }),
    readdir: async (path) => findPaths(path).map((filePath) => filePath.slice(path.length + 1)),
    async mkdir(path, options) {
      directories.add(path);
      if (options?.NSURLIsExcludedFromBackupKey) backupExcludedDirectories.add(path);
    },
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      files.delete(sourcePath);
    },
    async unlink(path) {
      const paths = findPaths(path);
      if (paths.length === 0) throw new Error(`ENOENT: ${path}`);
      for (const deletedPath of paths) {
        files.delete(deletedPath);
        directories.delete(deletedPath);
      }
    },
  };

  return { fileSystem, files, backupExcludedDirectories };
}
