import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../components/theme/colors';
import { useColors } from '../../components/theme/useColors';
import type { QuantityMode } from '../../services/quantity/geometry';

const ICON_PATHS: Record<QuantityMode, string> = {
  pit: 'M1 6h6v13h10V6h6',
  plant: 'M3 21h18M12 21v-8M12 13a5 5 0 1 0 0-10a5 5 0 0 0 0 10',
  area: 'M2 5h20v14H2ZM2 12h20M8.7 5v14M15.3 5v14',
  furrowRect: 'M1 8h3v9h16V8h3',
  furrowTri: 'M1 6h4l7 12l7-12h4',
};

interface ModeIconProps {
  mode: QuantityMode;
  color: ColorName;
}

export function ModeIcon({ mode, color }: ModeIconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[mode]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
