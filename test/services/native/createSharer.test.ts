import { createSharer } from '../../../src/services/native/createSharer';
import { createFakeFileSystem } from './createFakeFileSystem';

const PDF_PATH = 'reports/a.pdf';

function setUpSharer() {
  const { fileSystem, files } = createFakeFileSystem({ '/documents/reports/a.pdf': 'report' });
  const openShareSheet = jest.fn().mockResolvedValue({ success: true });
  return { ...createSharer(openShareSheet, fileSystem), openShareSheet, files };
}

test('opens the sheet on a named copy in the cache, and lets a cancel resolve', async () => {
  const { sharePdf, openShareSheet } = setUpSharer();

  await sharePdf(PDF_PATH, 'Farm A.pdf');

  expect(openShareSheet).toHaveBeenCalledWith({
    url: 'file:///caches/shared/reports/a.pdf/Farm%20A.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('keeps the PDF and its copy after the sheet closes', async () => {
  const { sharePdf, files } = setUpSharer();

  await sharePdf(PDF_PATH, 'Farm-A.pdf');

  expect(Object.fromEntries(files)).toEqual({
    '/documents/reports/a.pdf': 'report',
    '/caches/shared/reports/a.pdf/Farm-A.pdf': 'report',
  });
});

test('shares the same PDF a second time', async () => {
  const { sharePdf, openShareSheet } = setUpSharer();

  await sharePdf(PDF_PATH, 'Farm-A.pdf');
  await sharePdf(PDF_PATH, 'Farm-A.pdf');

  expect(openShareSheet).toHaveBeenCalledTimes(2);
});

test('rejects for a missing PDF', async () => {
  const { sharePdf } = setUpSharer();

  await expect(sharePdf('reports/missing.pdf', 'Farm-A.pdf')).rejects.toThrow('ENOENT');
});

test('rejects when the sheet fails', async () => {
  const { sharePdf, openShareSheet } = setUpSharer();
  openShareSheet.mockRejectedValue(new Error('not_available'));

  await expect(sharePdf(PDF_PATH, 'Farm-A.pdf')).rejects.toThrow('not_available');
});
