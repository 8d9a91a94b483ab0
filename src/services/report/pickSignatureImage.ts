import {
  MAX_SIGNATURE_BYTES,
  type SignaturePicker,
  type SignaturePickResult,
} from '../platform/signature';

export type SignatureImageResult = SignaturePickResult | { status: 'tooLarge' | 'unreadable' };

function getByteCount(dataUri: string): number {
  const base64 = dataUri.slice(dataUri.indexOf(',') + 1).replace(/[\s=]/g, '');
  return Math.floor((base64.length * 3) / 4);
}

/** Opens the photo library, and refuses an image of more than `MAX_SIGNATURE_BYTES`. */
export async function pickSignatureImage(picker: SignaturePicker): Promise<SignatureImageResult> {
  try {
    const result = await picker.pickImage();
    const isTooLarge =
      result.status === 'picked' && getByteCount(result.dataUri) > MAX_SIGNATURE_BYTES;
    return isTooLarge ? { status: 'tooLarge' } : result;
  } catch {
    return { status: 'unreadable' };
  }
}
