import { createSignaturePicker } from '../../../src/services/native/createSignaturePicker';
import { MAX_SIGNATURE_BYTES } from '../../../src/services/platform/signature';
import { createFakeFileSystem } from './createFakeFileSystem';

const GALLERY_PATH = '/gallery/signature.png';
const PICKED_IMAGE = { path: GALLERY_PATH, mime: 'image/png', width: 600, height: 200 };

function setUpPicker(image: Partial<typeof PICKED_IMAGE> = {}) {
  const { fileSystem, files } = createFakeFileSystem({
    [GALLERY_PATH]: 'original',
    '/temporary/picker/copy.png': 'copy',
  });
  const openPicker = jest.fn().mockResolvedValue({ ...PICKED_IMAGE, ...image });
  const resizeImage = jest.fn().mockResolvedValue('AAAA');
  const { pickImage } = createSignaturePicker({
    openPicker,
    resizeImage,
    fileSystem,
    temporaryDirectories: ['/temporary/picker', '/temporary/missing'],
  });
  return { pickImage, openPicker, resizeImage, files };
}

test('asks for a photo with no option that would convert it to JPEG', async () => {
  const { pickImage, openPicker } = setUpPicker();

  await pickImage();

  expect(openPicker).toHaveBeenCalledWith({ mediaType: 'photo', loadingLabelText: '' });
});

test.each([
  ['image/png', 'data:image/png;base64,AAAA'],
  ['image/jpeg', 'data:image/jpeg;base64,AAAA'],
  ['image/gif', 'data:image/png;base64,AAAA'],
])('returns %s as %s', async (mime, dataUri) => {
  await expect(setUpPicker({ mime }).pickImage()).resolves.toEqual({ status: 'picked', dataUri });
});

test.each([
  [600, 200, { width: 600, height: 200 }],
  [4800, 1200, { width: 1200, height: 300 }],
  [3000, 4000, { width: 450, height: 600 }],
  [9000, 1, { width: 1200, height: 1 }],
])('fits %d × %d px as %o', async (width, height, expectedSize) => {
  const { pickImage, resizeImage } = setUpPicker({ width, height });

  await pickImage();

  expect(resizeImage).toHaveBeenCalledWith(GALLERY_PATH, 'png', expectedSize);
});

test('halves an image that exceeds the byte limit', async () => {
  const { pickImage, resizeImage } = setUpPicker();
  resizeImage.mockResolvedValueOnce('A'.repeat(2 * MAX_SIGNATURE_BYTES));

  await pickImage();

  expect(resizeImage).toHaveBeenLastCalledWith(GALLERY_PATH, 'png', { width: 300, height: 100 });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
])('maps %s to %s', async (code, status) => {
  const { pickImage, openPicker } = setUpPicker();
  openPicker.mockRejectedValue(Object.assign(new Error(code), { code }));

  await expect(pickImage()).resolves.toEqual({ status });
});

test('returns the smallest attempt when every size exceeds the byte limit', async () => {
  const { pickImage, resizeImage } = setUpPicker();
  resizeImage.mockResolvedValue('A'.repeat(2 * MAX_SIGNATURE_BYTES));

  expect((await pickImage()).status).toBe('picked');
});

test('rejects for any other error code', async () => {
  const { pickImage, openPicker } = setUpPicker();
  const error = Object.assign(new Error('Invalid image'), { code: 'E_NO_IMAGE_DATA_FOUND' });
  openPicker.mockRejectedValue(error);

  await expect(pickImage()).rejects.toBe(error);
});

test("deletes the temporary copies and keeps the gallery's original", async () => {
  const { pickImage, files } = setUpPicker();

  await pickImage();

  expect([...files.keys()]).toEqual([GALLERY_PATH]);
});

test('deletes the temporary copies when the image cannot be read', async () => {
  const { pickImage, resizeImage, files } = setUpPicker();
  resizeImage.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(pickImage()).rejects.toThrow('Loading bitmap failed');

  expect([...files.keys()]).toEqual([GALLERY_PATH]);
});
