import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '../Icon';
import { createStyles } from '../theme/createStyles';
import { useColors } from '../theme/useColors';

const BLOCK_BOTTOM = 'V174a26 26 0 0 1-26 26H26a26 26 0 0 1-26-26Z';
const TOPSOIL_PATH = `M0 100a26 26 0 0 1 26-26H174a26 26 0 0 1 26 26${BLOCK_BOTTOM}`;
const LAYER_EDGES = [
  'M0 106C40 96 70 108 110 104S170 98 200 102',
  'M0 138C40 130 80 146 120 140S175 132 200 135',
  'M0 172C40 164 80 176 120 173S175 166 200 168',
];
const ROOTS_PATH =
  'M100 74C101 104 97 130 101 166M100 92C86 98 78 110 74 126M100 104C114 108 123 120 126 134M99 126C91 131 87 139 86 148M100 138C108 141 112 148 113 155';
const GRAINS = [
  [28, 88],
  [44, 95],
  [62, 85],
  [130, 88],
  [150, 95],
  [173, 85],
] as const;

/** A soil block with a seedling, or with `icon` in the seedling's position. */
export function SoilIllustration({ icon }: { icon?: LucideIcon }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={200} height={200} viewBox="0 0 200 200">
        <Circle cx={165} cy={30} r={17} fill={colors.accent} />
        <Path d={TOPSOIL_PATH} fill={colors.surfaceInverse} />
        {LAYER_EDGES.map((edge, index) => (
          <Path key={edge} d={edge + BLOCK_BOTTOM} fill={colors.soilLayers[index]} />
        ))}
        {GRAINS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={2.2} fill={colors.textOnInverse} />
        ))}
        {!icon && (
          <G>
            <Path
              d={ROOTS_PATH}
              stroke={colors.textOnInverse}
              strokeWidth={2.5}
              strokeLinecap="round"
              fill="none"
            />
            <Path d="M100 74V44" stroke={colors.primary} strokeWidth={5} strokeLinecap="round" />
            <Path d="M100 58C100 38 86 28 64 28C64 46 78 58 100 58Z" fill={colors.primary} />
            <Path
              d="M100 50C100 24 116 8 141 8C141 34 124 50 100 50Z"
              fill={colors.ratings.good.bar}
            />
          </G>
        )}
      </Svg>
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} size={36} color="primary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 24,
    padding: 16,
    borderRadius: 40,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primaryContainer,
  },
}));
