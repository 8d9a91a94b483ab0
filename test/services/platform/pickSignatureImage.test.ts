import { MAX_SIGNATURE_BYTES } from '../../../src/services/platform/signature';
import { pickSignatureImage } from '../../../src/services/platform/pickSignatureImage';

function createPicker(byteCount: number) {
  const dataUri = `data:image/jpeg;base64,${Buffer.alloc(byteCount).toString('base64')}`;
  return { pickImage: async () => ({ status: 'picked' as const, dataUri }) };
}

test('accepts an image of exactly the maximum size, with its MIME type', async () => {
  expect(await pickSignatureImage(createPicker(MAX_SIGNATURE_BYTES))).toEqual({
    status: 'picked',
    dataUri: expect.stringMatching(/^data:image\/jpeg;base64,/),
  });
});

test('refuses an image one byte over the maximum size', async () => {
  const result = await pickSignatureImage(createPicker(MAX_SIGNATURE_BYTES + 1));

  expect(result).toEqual({ status: 'tooLarge' });
});

test('reports a rejected pick as an unreadable image', async () => {
  const picker = { pickImage: () => Promise.reject(new Error('No image data.')) };

  expect(await pickSignatureImage(picker)).toEqual({ status: 'unreadable' });
});
