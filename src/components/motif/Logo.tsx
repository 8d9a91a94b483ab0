import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO_BACKGROUND, LOGO_PATHS } from '../../utils/logo';

interface LogoProps {
  size: number;
  /** Draws the app icon's rounded square behind the mark. */
  hasBackground?: boolean;
}

export function Logo({ size, hasBackground = false }: LogoProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={hasBackground ? '0 0 96 96' : '10 12 76 76'}>
        {hasBackground && <Rect width={96} height={96} rx={22} fill={LOGO_BACKGROUND} />}
        {LOGO_PATHS.map(({ d, fill }) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
