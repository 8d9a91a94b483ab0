import type { FileStorage, PdfWriter } from '../../src/services/platform/files';
import { usePreviewState } from '../previewState';
import { delayIfFaultActive, throwIfFaultActive } from './simulateFaults';

/** The browser's Cache Storage stands in for the documents directory. It survives a reload. */
const openDocuments = () => caches.open('documents');

export async function readFile(path: string): Promise<Blob | undefined> {
  const response = await (await openDocuments()).match(path);
  return response?.blob();
}

export async function listFiles(): Promise<string[]> {
  const requests = await (await openDocuments()).keys();
  return requests.map(({ url }) => new URL(url).pathname.slice(1));
}

export const fileStorage: FileStorage = {
  hasFile: async (path) => (await readFile(path)) !== undefined,
  async deleteFile(path) {
    await (await openDocuments()).delete(path);
  },
};

export const pdfWriter: PdfWriter = {
  async writePdf(html, path) {
    await delayIfFaultActive('slowPdf');
    throwIfFaultActive('pdfFailure');
    const response = await fetch('/preview/pdf', { method: 'POST', body: html });
    if (!response.ok) {
      const errorMessage = await response.text();
      usePreviewState.setState({ errorMessage });
      throw new Error(errorMessage);
    }
    await (await openDocuments()).put(path, response);
  },
};
