import { createFileStorage } from '../../../src/services/native/createFileStorage';
import { createSharer } from '../../../src/services/native/createSharer';
import { createFakeFileSystem } from './createFakeFileSystem';

function setUpStorage() {
  const { fileSystem, files } = createFakeFileSystem({
    '/documents/reports/a.pdf': 'first',
    '/documents/reports/b.pdf': 'second',
  });
  return { ...createFileStorage(fileSystem), fileSystem, files };
}

test.each([
  ['reports/a.pdf', true],
  ['reports/missing.pdf', false],
])('hasFile(%s) is %s', async (path, expected) => {
  await expect(setUpStorage().hasFile(path)).resolves.toBe(expected);
});

test('deletes a file with its shared copy, and no other', async () => {
  const { deleteFile, fileSystem, files } = setUpStorage();
  const { sharePdf } = createSharer(async () => {}, fileSystem);
  await sharePdf('reports/a.pdf', 'Farm-A.pdf');
  await sharePdf('reports/b.pdf', 'Farm-A.pdf');

  await deleteFile('reports/a.pdf');

  expect([...files.values()]).toEqual(['second', 'second']);
});

test('deleting a missing file resolves', async () => {
  await expect(setUpStorage().deleteFile('reports/missing.pdf')).resolves.toBeUndefined();
});
