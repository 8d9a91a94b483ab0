import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme/useColors';

const UPPER_EDGES = [
  'M0 5C60 -1 110 9 190 6S320 -3 390 3',
  'M0 12C70 7 120 17 200 13S330 6 390 10',
  'M0 20C60 15 130 24 210 20S330 14 390 17',
];
const PAGE_EDGE = 'M0 27C70 23 130 31 210 27S330 22 390 24';
const CLOSING_PATH = 'V32H0Z';

interface SoilBandsProps {
  height: number;
  /** Ends the bands with a wave into the page, instead of filling down to the bottom edge. */
  endsInPage?: boolean;
}

/** The lower layers of the soil profile, drawn at the bottom of an inverse surface. */
export const SoilBands = memo(function SoilBands({ height, endsInPage = false }: SoilBandsProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 390 ${endsInPage ? 32 : 28}`}
        preserveAspectRatio="none"
      >
        {UPPER_EDGES.map((edge, index) => (
          <Path key={edge} d={edge + CLOSING_PATH} fill={colors.soilLayers[index]} />
        ))}
        {endsInPage && <Path d={PAGE_EDGE + CLOSING_PATH} fill={colors.background} />}
      </Svg>
    </View>
  );
});
