import { isSignatureTooLarge, type SignaturePicker, type SignaturePickResult } from './signature';

type SignatureImageResult = SignaturePickResult | { status: 'tooLarge' | 'unreadable' };

/** Opens the photo library, and refuses an image of more than `MAX_SIGNATURE_BYTES`. */
export async function pickSignatureImage(picker: SignaturePicker): Promise<SignatureImageResult> {
  try {
    const result = await picker.pickImage();
    const isTooLarge = result.status === 'picked' && isSignatureTooLarge(result.dataUri);
    return isTooLarge ? { status: 'tooLarge' } : result;
  } catch {
    return { status: 'unreadable' };
  }
}
