import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import {
  CLASS_INDICES,
  CLASS_TABLES,
  type ClassIndex,
  type Scale,
} from '../../services/fertility/classTables';
import { formatClassName } from '../../services/text/formatFertilityClass';
import { useLocale } from '../../utils/i18n/useLocale';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const SWATCH_HEIGHT = 8;

interface ClassScaleProps {
  scale: Scale;
  /** The range of each class. */
  limits?: readonly string[];
  /** The class to emphasise. */
  currentIndex?: ClassIndex;
}

/** The five classes of a scale side by side, each under its colour. */
export function ClassScale({ scale, limits, currentIndex }: ClassScaleProps) {
  const locale = useLocale();
  const colors = useColors();
  return (
    <View style={styles.scale}>
      {CLASS_INDICES.map((classIndex) => {
        const isCurrent = classIndex === currentIndex;
        const { bar, text } = colors.ratings[CLASS_TABLES.ratings[scale][classIndex]];
        const height = currentIndex === undefined || isCurrent ? SWATCH_HEIGHT : SWATCH_HEIGHT / 2;
        const variant = isCurrent ? 'smallStrong' : 'small';
        const emphasis = isCurrent && { color: text };
        // With one word a line, a column is as wide as its longest word and never breaks it.
        const nameLines = formatClassName(scale, classIndex, locale).replaceAll(' ', '\n');
        return (
          <View key={classIndex} accessible style={styles.column}>
            <View aria-hidden style={styles.swatch}>
              <Svg width="100%" height={SWATCH_HEIGHT} style={StyleSheet.absoluteFill}>
                <Rect
                  y={(SWATCH_HEIGHT - height) / 2}
                  width="100%"
                  height={height}
                  rx={height / 2}
                  fill={bar}
                />
              </Svg>
            </View>
            {limits && (
              <Text variant={variant} style={emphasis}>
                {limits[classIndex]}
              </Text>
            )}
            <Text variant={variant} color="textSecondary" style={emphasis}>
              {nameLines}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 3,
    rowGap: SPACING.sm,
  },
  column: { minWidth: '18.8%' },
  swatch: { height: SWATCH_HEIGHT, marginBottom: SPACING.xs },
});
