import type { ShareOptions } from 'react-native-share';

import type { Sharer } from '../platform/files';
import {
  deleteIfExists,
  getDocumentPath,
  getSharedCopyDirectory,
  type FileSystem,
} from './fileSystem';

export function createSharer(
  openShareSheet: (options: ShareOptions) => Promise<unknown>,
  fileSystem: FileSystem,
): Sharer {
  return {
    async sharePdf(path, fileName) {
      // The copy outlives this call: on Android the receiving app reads it after the sheet closes.
      const copyDirectory = getSharedCopyDirectory(fileSystem, path);
      const copyPath = `${copyDirectory}/${fileName}`;
      // iOS refuses to copy over an existing file.
      await deleteIfExists(fileSystem, copyDirectory);
      await fileSystem.mkdir(copyDirectory);
      await fileSystem.copyFile(getDocumentPath(fileSystem, path), copyPath);

      await openShareSheet({
        url: `file://${encodeURI(copyPath)}`,
        type: 'application/pdf',
        failOnCancel: false,
      });
    },
  };
}
