import { memo } from 'react';
import { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { useColors } from '../../../components/theme/useColors';
import { CANVAS, HORIZON_Y, SURFACE_Y } from './canvas';

const LAYER_EDGES = [
  'M-320 96C-240 88 -170 102 -90 97S60 88 140 95S260 100 320 93',
  'M-320 124C-230 132 -160 117 -80 123S70 133 150 125S260 118 320 126',
  'M-320 160C-240 152 -150 164 -70 161S60 150 150 155S260 164 320 157',
];

export const LIMED_SOIL_FILL = 'url(#limedSoil)';

/** The backdrop of every figure. It also defines `LIMED_SOIL_FILL`. */
export const SoilProfile = memo(function SoilProfile() {
  const colors = useColors();
  const { left, width, height } = CANVAS;
  return (
    <G>
      <Defs>
        <Pattern id="limedSoil" patternUnits="userSpaceOnUse" width={26} height={22}>
          <Rect width={26} height={22} fill={colors.limestone} />
          <Circle cx={5} cy={5} r={1.6} fill={colors.limestoneShade} />
          <Circle cx={18} cy={9} r={2} fill={colors.textOnInverse} />
          <Circle cx={9} cy={16} r={1.8} fill={colors.textOnInverse} />
          <Circle cx={22} cy={18} r={1.3} fill={colors.limestoneShade} />
        </Pattern>
      </Defs>
      <Rect x={left} y={HORIZON_Y} width={width} height={height} fill={colors.ground} />
      <Rect x={left} y={SURFACE_Y} width={width} height={height} fill={colors.topsoil} />
      {LAYER_EDGES.map((edge, index) => (
        <Path key={edge} d={`${edge}V${height}H${left}Z`} fill={colors.soilLayers[index]} />
      ))}
    </G>
  );
});
