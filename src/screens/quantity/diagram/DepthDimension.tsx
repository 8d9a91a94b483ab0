import { SURFACE_Y, type FigureProps } from './canvas';
import { DimensionLine } from './DimensionLine';
import { SizeLabel } from './SizeLabel';

/** Keeps the label of a shallow layer below the surface. */
const MIN_LABEL_OFFSET = 14;

interface DepthDimensionProps extends FigureProps {
  field: 'depth' | 'plantDepth' | 'depthCm';
  x: number;
  length: number;
}

/** A dimension line down from the surface, with its label to the right. */
export function DepthDimension({ field, values, x, length }: DepthDimensionProps) {
  const labelY = SURFACE_Y + Math.max(length / 2, MIN_LABEL_OFFSET);
  return (
    <>
      <DimensionLine x={x} y={SURFACE_Y} length={length} direction="down" />
      <SizeLabel field={field} value={values[field]} x={x + 8} y={labelY} anchor="start" />
    </>
  );
}
