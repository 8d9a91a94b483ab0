import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';
import type { PDFOptions, PDFResult } from 'react-native-html-to-pdf';

import { createId } from '../../utils/createId';
import { type PdfWriter, PAGE_MARGIN_MM } from '../platform/files';
import {
  createBackupExcludedDirectory,
  deleteIfExists,
  getDocumentPath,
  type FileSystem,
} from './fileSystem';

const POINTS_PER_MM = 72 / 25.4;
const A4_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: PAGE_MARGIN_MM * POINTS_PER_MM,
  // The default page colour on iOS is beige.
  bgColor: '#FFFFFF',
};

/** iOS has no timeout. Android's is 30 s and must fire first, because it resets the converter. */
const CONVERSION_TIMEOUT_MS = 35_000;
const TEMPORARY_FILE_PREFIX = 'report-';

export function createPdfWriter(
  generatePdf: (options: PDFOptions) => Promise<PDFResult>,
  fileSystem: FileSystem,
): PdfWriter {
  // During a conversion, Android rejects a second call and iOS drops the first call's promise.
  const conversionMutex = new Mutex();

  async function convertToTemporaryFile(html: string): Promise<string> {
    const { filePath } = await pTimeout(
      generatePdf({ html, fileName: TEMPORARY_FILE_PREFIX + createId(), ...A4_PAGE_OPTIONS }),
      { milliseconds: CONVERSION_TIMEOUT_MS },
    );
    // iOS resolves even when it could not write the file; `stat` then rejects.
    const { size } = await fileSystem.stat(filePath);
    if (size === 0) throw new Error(`generatePDF wrote an empty file at ${filePath}.`);
    return filePath;
  }

  async function moveToDocuments(temporaryPath: string, path: string): Promise<void> {
    const documentPath = getDocumentPath(fileSystem, path);
    const directory = documentPath.slice(0, documentPath.lastIndexOf('/'));
    await createBackupExcludedDirectory(fileSystem, directory);
    // iOS refuses to move over an existing file.
    await deleteIfExists(fileSystem, documentPath);
    await fileSystem.moveFile(temporaryPath, documentPath);
  }

  /** A failed conversion does not report its file's path, so the files are found by prefix. */
  async function deleteTemporaryFiles(): Promise<void> {
    const directory = fileSystem.TemporaryDirectoryPath;
    for (const fileName of await fileSystem.readdir(directory)) {
      if (fileName.startsWith(TEMPORARY_FILE_PREFIX)) {
        await fileSystem.unlink(`${directory}/${fileName}`);
      }
    }
  }

  return {
    writePdf: (html, path) =>
      conversionMutex.runExclusive(async () => {
        try {
          await moveToDocuments(await convertToTemporaryFile(html), path);
        } catch (error) {
          await deleteTemporaryFiles();
          throw error;
        }
      }),
  };
}
