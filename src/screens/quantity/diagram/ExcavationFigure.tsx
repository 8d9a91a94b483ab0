import { G, Path } from 'react-native-svg';

import { useColors } from '../../../components/theme/useColors';
import {
  MAX_CUT_DEPTH,
  MIN_SIZE,
  SURFACE_Y,
  type FigureProps,
  CENTER_X,
  GROUND_DEPTH,
} from './canvas';
import { DepthDimension } from './DepthDimension';
import { DimensionLine } from './DimensionLine';
import { SizeLabel } from './SizeLabel';
import { LIMED_SOIL_FILL } from './SoilProfile';

const MAX_WIDTH = 140;
const MAX_POINTS_PER_DM = 19;
/** Drawn until a size is typed. */
const PLACEHOLDER_SIZE_DM = 4;
/** A length that recedes from the viewer is drawn this much shorter. */
const FORESHORTENING = 0.32;

interface ExcavationFigureProps extends FigureProps {
  mode: 'pit' | 'furrowRect' | 'furrowTri';
}

/** A pit, or a furrow that runs to the horizon, with its sizes in proportion. */
export function ExcavationFigure({ mode, values }: ExcavationFigureProps) {
  const colors = useColors();
  const {
    length: lengthDm = PLACEHOLDER_SIZE_DM,
    width: widthDm = PLACEHOLDER_SIZE_DM,
    depth: depthDm = PLACEHOLDER_SIZE_DM,
  } = values;
  const pointsPerDm = Math.min(
    MAX_POINTS_PER_DM,
    MAX_WIDTH / widthDm,
    MAX_CUT_DEPTH / depthDm,
    (GROUND_DEPTH - MIN_SIZE) / FORESHORTENING / lengthDm,
  );
  const toPoints = (sizeDm: number) => Math.max(MIN_SIZE, sizeDm * pointsPerDm);
  const width = toPoints(widthDm);
  const depth = toPoints(depthDm);
  const recession = mode === 'pit' ? toPoints(lengthDm * FORESHORTENING) : GROUND_DEPTH;
  const left = CENTER_X - width / 2;
  const right = left + width;
  const nearEdge = `M${left} ${SURFACE_Y}h${width}`;
  const section = mode === 'furrowTri' ? `l${-width / 2} ${depth}Z` : `v${depth}h${-width}Z`;
  // A triangular furrow has its width only at the opening.
  const widthLineY = mode === 'furrowTri' ? SURFACE_Y - 12 : SURFACE_Y + depth + 16;

  return (
    <G>
      <Path d={`${nearEdge}l${recession} ${-recession}h${-width}Z`} fill={colors.limestoneShade} />
      <Path d={nearEdge + section} fill={LIMED_SOIL_FILL} />
      <DimensionLine x={left} y={widthLineY} length={width} direction="right" />
      <SizeLabel field="width" value={values.width} x={CENTER_X} y={widthLineY} />
      <DepthDimension field="depth" values={values} x={right + 10} length={depth} />
      {mode === 'pit' && (
        <SizeLabel
          field="length"
          value={values.length}
          x={right + recession / 2 + 12}
          y={SURFACE_Y - Math.max(recession / 2, 12)}
          anchor="start"
        />
      )}
    </G>
  );
}
