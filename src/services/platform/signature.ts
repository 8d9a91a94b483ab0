import type Svg from 'react-native-svg';

export const MAX_SIGNATURE_WIDTH_PX = 1200;
export const MAX_SIGNATURE_HEIGHT_PX = 600;
export const MAX_SIGNATURE_BYTES = 500_000;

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
