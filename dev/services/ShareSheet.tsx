import { create } from 'zustand';

import type { Sharer } from '../../src/services/platform/files';
import { readFile } from './pdfFiles';
import { throwIfFaultActive } from './simulateFaults';
import { SystemDialog } from './SystemDialog';

interface ShareRequest {
  url: string;
  fileName: string;
  close(): void;
}

const useShareRequest = create<ShareRequest | null>(() => null);

export const sharer: Sharer = {
  async sharePdf(path, fileName) {
    throwIfFaultActive('shareFailure');
    const file = await readFile(path);
    if (!file) throw new Error(`No file exists at path "${path}".`);
    const url = URL.createObjectURL(file);
    await new Promise<void>((close) => useShareRequest.setState({ url, fileName, close }, true));
    useShareRequest.setState(null, true);
    // The browser starts the download after the click handler, so the URL must outlive it.
    setTimeout(() => URL.revokeObjectURL(url));
  },
};

export function ShareSheet() {
  const request = useShareRequest();
  if (!request) return null;
  const { url, fileName, close } = request;
  return (
    <SystemDialog title="Share sheet" closeLabel="Cancel" onClose={close}>
      <p>{fileName}</p>
      <a href={url} download={fileName} onClick={() => setTimeout(close)}>
        Download PDF
      </a>
    </SystemDialog>
  );
}
