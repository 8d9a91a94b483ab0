import { fitSignatureSize, type SignaturePicker } from '../../src/services/platform/signature';
import { isFaultActive } from '../previewState';

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function scaleToDataUri(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), fitSignatureSize(image));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(file.type === 'image/jpeg' ? 'image/jpeg' : 'image/png');
}

export const signaturePicker: SignaturePicker = {
  async pickImage() {
    if (isFaultActive('deniedPhotoPermission')) return { status: 'permissionDenied' };
    const file = await chooseImageFile();
    return file
      ? { status: 'picked', dataUri: await scaleToDataUri(file) }
      : { status: 'cancelled' };
  },
};
