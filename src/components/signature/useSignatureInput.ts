import { useCallback, useRef, useState } from 'react';
import type Svg from 'react-native-svg';

import { useServices } from '../../services/platform/useServices';
import type { Stroke } from './buildStrokePath';

/** An image or a drawing. With neither an image nor a stroke, there is no signature. */
interface Signature {
  imageDataUri?: string;
  strokes: readonly Stroke[];
}

/** The state of a `SignatureField`, which shows `savedDataUri` until the user changes it. */
export function useSignatureInput(savedDataUri: string | undefined) {
  const { signatureCapture } = useServices();
  const svgRef = useRef<Svg>(null);
  const [editedSignature, setEditedSignature] = useState<Signature>();
  const { imageDataUri, strokes } = editedSignature ?? { imageDataUri: savedDataUri, strokes: [] };

  const addStroke = useCallback((stroke: Stroke) => {
    setEditedSignature((signature) => ({ strokes: [...(signature?.strokes ?? []), stroke] }));
  }, []);

  /** Resolves `undefined` without a signature. Rejects when the drawing cannot be captured. */
  async function exportDataUri(): Promise<string | undefined> {
    if (strokes.length === 0) return imageDataUri;
    if (!svgRef.current) throw new Error('exportDataUri needs a mounted SignatureField.');
    return signatureCapture.capturePng(svgRef.current);
  }

  return {
    imageDataUri,
    strokes,
    isChanged: strokes.length > 0 || imageDataUri !== savedDataUri,
    svgRef,
    addStroke,
    undoStroke: () => setEditedSignature({ strokes: strokes.slice(0, -1) }),
    clearSignature: () => setEditedSignature({ strokes: [] }),
    setImage: (dataUri: string) => setEditedSignature({ imageDataUri: dataUri, strokes: [] }),
    exportDataUri,
  };
}

export type SignatureInput = ReturnType<typeof useSignatureInput>;
