import type { FileStorage } from '../platform/files';
import {
  deleteIfExists,
  getDocumentPath,
  getSharedCopyDirectory,
  type FileSystem,
} from './fileSystem';

export function createFileStorage(fileSystem: FileSystem): FileStorage {
  return {
    hasFile: (path) => fileSystem.exists(getDocumentPath(fileSystem, path)),

    async deleteFile(path) {
      await deleteIfExists(fileSystem, getSharedCopyDirectory(fileSystem, path));
      await deleteIfExists(fileSystem, getDocumentPath(fileSystem, path));
    },
  };
}
