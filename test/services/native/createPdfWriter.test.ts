import type { PDFOptions } from 'react-native-html-to-pdf';

import { createPdfWriter } from '../../../src/services/native/createPdfWriter';
import { createFakeFileSystem } from './createFakeFileSystem';

const PDF_PATH = 'reports/a.pdf';
const DOCUMENT_PATH = '/documents/reports/a.pdf';

/** The fake converter writes the HTML itself as the PDF's content. */
function setUpWriter(initialFiles?: Record<string, string>) {
  const { fileSystem, files, backupExcludedDirectories } = createFakeFileSystem(initialFiles);
  const generatePdf = jest.fn(async ({ html, fileName }: PDFOptions) => {
    const filePath = `/temporary/${fileName}.pdf`;
    files.set(filePath, html);
    return { filePath };
  });
  const { writePdf } = createPdfWriter(generatePdf, fileSystem);
  return { writePdf, generatePdf, files, backupExcludedDirectories };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('asks for a white A4 page with a 14 mm margin', async () => {
  const { writePdf, generatePdf } = setUpWriter();

  await writePdf('report', PDF_PATH);

  expect(generatePdf).toHaveBeenCalledWith({
    html: 'report',
    fileName: expect.stringMatching(/^[a-z0-9-]{3,}$/),
    width: 595,
    height: 842,
    padding: expect.closeTo(39.69),
    bgColor: '#FFFFFF',
  });
});

test('moves the PDF into the documents directory', async () => {
  const { writePdf, files } = setUpWriter();

  await writePdf('report', PDF_PATH);

  expect([...files]).toEqual([[DOCUMENT_PATH, 'report']]);
});

test('replaces an existing PDF', async () => {
  const { writePdf, files } = setUpWriter({ [DOCUMENT_PATH]: 'old' });

  await writePdf('new', PDF_PATH);

  expect(files.get(DOCUMENT_PATH)).toBe('new');
});

test("excludes the PDF's directory from backups", async () => {
  const { writePdf, backupExcludedDirectories } = setUpWriter();

  await writePdf('report', PDF_PATH);

  expect([...backupExcludedDirectories]).toEqual(['/documents/reports']);
});

test('rejects an empty PDF', async () => {
  const { writePdf } = setUpWriter();

  await expect(writePdf('', PDF_PATH)).rejects.toThrow('empty file');
});

test('rejects when the converter resolves without writing a file', async () => {
  const { writePdf, generatePdf } = setUpWriter();
  generatePdf.mockResolvedValueOnce({ filePath: '/temporary/missing.pdf' });

  await expect(writePdf('report', PDF_PATH)).rejects.toThrow('ENOENT');
});

test("deletes a failed conversion's file and no other", async () => {
  const { writePdf, generatePdf, files } = setUpWriter({ '/temporary/other.txt': 'other' });
  generatePdf.mockImplementationOnce(async ({ fileName }) => {
    files.set(`/temporary/${fileName}12345.pdf`, 'partial');
    throw new Error('PDF_WRITE_FAILED');
  });

  await expect(writePdf('report', PDF_PATH)).rejects.toThrow('PDF_WRITE_FAILED');

  expect([...files.keys()]).toEqual(['/temporary/other.txt']);
});

test('starts no conversion while another is running', async () => {
  const { writePdf, generatePdf } = setUpWriter();
  generatePdf.mockReturnValueOnce(new Promise(() => {}));

  void writePdf('first', PDF_PATH);
  void writePdf('second', 'reports/b.pdf');
  await jest.advanceTimersByTimeAsync(1000);

  expect(generatePdf).toHaveBeenCalledTimes(1);
});

test('times out a conversion that never settles, then runs the next', async () => {
  const { writePdf, generatePdf } = setUpWriter();
  generatePdf.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([writePdf('first', PDF_PATH), writePdf('second', PDF_PATH)]);
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([
    { status: 'rejected', reason: { name: 'TimeoutError' } },
    { status: 'fulfilled' },
  ]);
});
