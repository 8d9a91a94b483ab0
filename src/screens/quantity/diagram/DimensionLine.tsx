import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '../../../components/theme/useColors';

interface DimensionLineProps {
  x: number;
  y: number;
  length: number;
  direction: 'right' | 'down';
}

/** A measuring line from (`x`, `y`), with a tick at each end. Its edge keeps it visible on lime. */
export const DimensionLine = memo(function DimensionLine({
  x,
  y,
  length,
  direction,
}: DimensionLineProps) {
  const colors = useColors();
  const path =
    direction === 'right'
      ? `M${x} ${y - 4}v8m0 -4h${length}m0 -4v8`
      : `M${x - 4} ${y}h8m-4 0v${length}m-4 0h8`;
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={path} stroke={colors.topsoil} strokeWidth={3.5} />
      <Path d={path} stroke={colors.textOnInverse} strokeWidth={1.5} />
    </G>
  );
});
