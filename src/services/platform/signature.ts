import type Svg from 'react-native-svg';

const MAX_SIGNATURE_WIDTH_PX = 1200;
const MAX_SIGNATURE_HEIGHT_PX = 600;
export const MAX_SIGNATURE_BYTES = 500_000;

interface Size {
  width: number;
  height: number;
}

/** Returns `fraction` of the largest size that fits the limits without enlarging the image. */
export function fitSignatureSize({ width, height }: Size, fraction = 1): Size {
  const scale =
    fraction * Math.min(1, MAX_SIGNATURE_WIDTH_PX / width, MAX_SIGNATURE_HEIGHT_PX / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function isSignatureTooLarge(dataUri: string): boolean {
  const base64 = dataUri.slice(dataUri.indexOf(',') + 1).replace(/[\s=]/g, '');
  return Math.floor((base64.length * 3) / 4) > MAX_SIGNATURE_BYTES;
}

export type SignaturePickResult =
  { status: 'picked'; dataUri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface SignaturePicker {
  /** The image is scaled to fit the maximum width and height. Rejects when it cannot be read. */
  pickImage(): Promise<SignaturePickResult>;
}

export interface SignatureCapture {
  /** Resolves a PNG data URI of a mounted drawing. Rejects on a failure or a timeout. */
  capturePng(svg: Pick<Svg, 'toDataURL'>): Promise<string>;
}
