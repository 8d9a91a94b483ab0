import type { Image } from 'react-native-image-crop-picker';

import { fitSignatureSize, isSignatureTooLarge, type SignaturePicker } from '../platform/signature';
import { deleteIfExists, type FileSystem } from './fileSystem';
import type { ResizeImage } from './resizeImage';

type PickedImage = Pick<Image, 'path' | 'mime' | 'width' | 'height'>;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // iOS would show English text beside its spinner in every language.
  loadingLabelText: '',
} as const;

/** Fractions of the fitted size to try. At 0.25 even an incompressible PNG is within the limit. */
const SIZE_FRACTIONS = [1, 0.5, 0.25];

interface SignaturePickerLibraries {
  openPicker(options: typeof PICKER_OPTIONS): Promise<PickedImage>;
  /** The picker's own scaling writes JPEG, which turns transparent pixels black on Android. */
  resizeImage: ResizeImage;
  fileSystem: FileSystem;
  /** See `getTemporaryImageDirectories`. */
  temporaryDirectories: string[];
}

function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Resolves the largest attempt that is within the byte limit, or else the smallest one. */
async function encodeSignature(image: PickedImage, resizeImage: ResizeImage): Promise<string> {
  const format = image.mime === 'image/jpeg' ? 'jpeg' : 'png';
  let dataUri = '';
  for (const fraction of SIZE_FRACTIONS) {
    const base64 = await resizeImage(image.path, format, fitSignatureSize(image, fraction));
    dataUri = `data:image/${format};base64,${base64}`;
    if (!isSignatureTooLarge(dataUri)) break;
  }
  return dataUri;
}

export function createSignaturePicker({
  openPicker,
  resizeImage,
  fileSystem,
  temporaryDirectories,
}: SignaturePickerLibraries): SignaturePicker {
  return {
    async pickImage() {
      try {
        const image = await openPicker(PICKER_OPTIONS);
        return { status: 'picked', dataUri: await encodeSignature(image, resizeImage) };
      } catch (error) {
        if (hasErrorCode(error, 'E_PICKER_CANCELLED')) return { status: 'cancelled' };
        if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) return { status: 'permissionDenied' };
        throw error;
      } finally {
        // Never delete `image.path`: up to Android 9 it is the original in the user's gallery.
        for (const directory of temporaryDirectories) await deleteIfExists(fileSystem, directory);
      }
    },
  };
}
