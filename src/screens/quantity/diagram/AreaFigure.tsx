import { G, Path } from 'react-native-svg';

import { useColors } from '../../../components/theme/useColors';
import { FIELD_DEFS } from '../../../services/quantity/quantityFields';
import { CANVAS, MAX_CUT_DEPTH, SURFACE_Y, type FigureProps, GROUND_DEPTH } from './canvas';
import { DepthDimension } from './DepthDimension';
import { DimensionLine } from './DimensionLine';
import { SizeLabel } from './SizeLabel';
import { LIMED_SOIL_FILL } from './SoilProfile';

const BAND_SPACING = 80;
const BAND_STARTS = Array.from(
  { length: CANVAS.width / BAND_SPACING + 1 },
  (_, index) => CANVAS.left + (index - 1) * BAND_SPACING,
);
const SEEDLING_PATH =
  'c0 -4 -1 -6 -2 -7c-6 0 -8 -4 -8 -8c6 0 9 3 10 7c0 -7 4 -11 11 -11c0 7 -3 11 -9 12c-1 2 -1 4 -1 7Z';
/** The offset of each seedling of a band from the cut face. */
const SEEDLING_OFFSETS = [33, 12];
const DEPTH_LINE_X = 6;
const PLACEHOLDER_DEPTH_CM = 20;
/** Joined bands have no edges to measure between, so the coverage line spans the field. */
const FULL_COVERAGE_LINE = { x: -120, length: 240 };

/** A field limed in bands, which join at full coverage. */
export function AreaFigure({ values }: FigureProps) {
  const colors = useColors();
  const { depthCm = PLACEHOLDER_DEPTH_CM, coveragePct = 100 } = values;
  const depth = (MAX_CUT_DEPTH * depthCm) / FIELD_DEFS.depthCm.rule.max;
  const bandWidth = (BAND_SPACING * coveragePct) / 100;
  const coverageLine =
    coveragePct === 100 ? FULL_COVERAGE_LINE : { x: -BAND_SPACING, length: bandWidth };
  const coverageLineY = SURFACE_Y + depth + 16;
  const drawBands = (farSide: string) =>
    BAND_STARTS.map((x) => `M${x} ${SURFACE_Y}h${bandWidth}${farSide}h${-bandWidth}Z`).join('');
  const seedlings = BAND_STARTS.flatMap((x) =>
    SEEDLING_OFFSETS.map(
      (offset) => `M${x + bandWidth / 2 + offset} ${SURFACE_Y - offset}${SEEDLING_PATH}`,
    ),
  );

  return (
    <G>
      <Path d={drawBands(`l${GROUND_DEPTH} ${-GROUND_DEPTH}`)} fill={colors.limestoneShade} />
      <Path d={drawBands(`v${depth}`)} fill={LIMED_SOIL_FILL} />
      <Path d={seedlings.join('')} fill={colors.ratings.good.bar} />
      <DimensionLine {...coverageLine} y={coverageLineY} direction="right" />
      <SizeLabel
        field="coveragePct"
        value={values.coveragePct}
        x={bandWidth / 2 - BAND_SPACING}
        y={coverageLineY}
      />
      <DepthDimension field="depthCm" values={values} x={DEPTH_LINE_X} length={depth} />
    </G>
  );
}
