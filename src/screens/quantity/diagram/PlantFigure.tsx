import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../components/theme/useColors';
import { FIELD_DEFS } from '../../../services/quantity/quantityFields';
import { MAX_CUT_DEPTH, MIN_SIZE, SURFACE_Y, type FigureProps, CENTER_X } from './canvas';
import { DepthDimension } from './DepthDimension';
import { SizeLabel } from './SizeLabel';
import { LIMED_SOIL_FILL } from './SoilProfile';

const CROWN_Y = 31;
const MIN_RADIUS = 20;
const MAX_RADIUS = 80;
const PLACEHOLDER_CROWN_AREA_DM2 = 1000;
const PLACEHOLDER_DEPTH_DM = 2;

/** A plant above the soil that its crown covers. */
export function PlantFigure({ values }: FigureProps) {
  const colors = useColors();
  const { crownArea = PLACEHOLDER_CROWN_AREA_DM2, plantDepth = PLACEHOLDER_DEPTH_DM } = values;
  // Crowns span four orders of magnitude, so the radius grows more slowly than the real one.
  const radius =
    MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * (crownArea / FIELD_DEFS.crownArea.rule.max) ** 0.2;
  const depth = Math.max(MIN_SIZE, (MAX_CUT_DEPTH * plantDepth) / FIELD_DEFS.plantDepth.rule.max);
  const left = CENTER_X - radius;
  const right = CENTER_X + radius;
  const foliage = colors.ratings.good.bar;

  return (
    <G>
      <Ellipse cx={CENTER_X} cy={SURFACE_Y} rx={radius} ry={12} fill={colors.limestoneShade} />
      <Rect x={left} y={SURFACE_Y} width={2 * radius} height={depth} fill={LIMED_SOIL_FILL} />
      <Path d={`M${CENTER_X - 5} ${SURFACE_Y}l2 -36h6l2 36Z`} fill={colors.soilLayers[1]} />
      <Ellipse cx={CENTER_X} cy={CROWN_Y + 7} rx={radius} ry={12} fill={foliage} />
      <Ellipse cx={CENTER_X - radius * 0.36} cy={CROWN_Y} rx={radius / 2} ry={15} fill={foliage} />
      <Ellipse
        cx={CENTER_X + radius * 0.4}
        cy={CROWN_Y}
        rx={radius * 0.45}
        ry={13}
        fill={foliage}
      />
      <Circle cx={CENTER_X} cy={CROWN_Y - 3} r={Math.min(19, radius * 0.6)} fill={foliage} />
      <SizeLabel
        field="crownArea"
        value={values.crownArea}
        x={right + 8}
        y={SURFACE_Y - 13}
        anchor="start"
      />
      <DepthDimension field="plantDepth" values={values} x={right + 10} length={depth} />
    </G>
  );
}
