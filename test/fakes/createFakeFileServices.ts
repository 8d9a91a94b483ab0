/** The three services that work on PDF files. `files` maps each path to the HTML written there. */
export function createFakeFileServices() {
  const files = new Map<string, string>();
  return {
    files,
    fileStorage: {
      hasFile: jest.fn(async (path: string) => files.has(path)),
      deleteFile: jest.fn(async (path: string) => {
        files.delete(path);
      }),
    },
    pdfWriter: {
      writePdf: jest.fn(async (html: string, path: string) => {
        files.set(path, html);
      }),
    },
    sharer: {
      // A completed and a cancelled share sheet both resolve.
      sharePdf: jest.fn(async (path: string, _fileName: string) => {
        if (!files.has(path)) throw new Error(`No file exists at path "${path}".`);
      }),
    },
  };
}
