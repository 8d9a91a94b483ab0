import pTimeout from 'p-timeout';

import type { SignatureCapture } from './signature';

const CAPTURE_TIMEOUT_MS = 5000;

/**
 * `toDataURL` passes bare base64 on every platform. It never calls back for a view that has not
 * been drawn, and on iOS it passes `undefined` when drawing fails.
 */
export const svgSignatureCapture: SignatureCapture = {
  async capturePng(svg) {
    const base64 = await pTimeout(
      new Promise<string | undefined>((resolve) => svg.toDataURL(resolve)),
      { milliseconds: CAPTURE_TIMEOUT_MS },
    );
    if (!base64) throw new Error('toDataURL returned no image.');
    return `data:image/png;base64,${base64}`;
  },
};
