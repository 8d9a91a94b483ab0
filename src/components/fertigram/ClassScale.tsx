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
import { useStackedLayout } from '../useStackedLayout';

const SWATCH_HEIGHT = 8;

interface ClassScaleProps {
  scale: Scale;
  /** The range of each class. */
  limits?: readonly string[];
  /** The class to emphasise. */
  currentIndex?: ClassIndex;
}

/** The five classes of a scale with their colours: side by side if they fit, otherwise as rows. */
export function ClassScale({ scale, limits, currentIndex }: ClassScaleProps) {
  const locale = useLocale();
  const colors = useColors();
  const { isStacked, onItemLayout } = useStackedLayout();
  return (
    <View style={styles.scale}>
      {CLASS_INDICES.map((classIndex) => {
        const isCurrent = classIndex === currentIndex;
        const { bar, text } = colors.ratings[CLASS_TABLES.ratings[scale][classIndex]];
        const height = currentIndex === undefined || isCurrent ? SWATCH_HEIGHT : SWATCH_HEIGHT / 2;
        const variant = isCurrent ? 'smallStrong' : 'small';
        const emphasis = isCurrent && { color: text };
        const name = formatClassName(scale, classIndex, locale);
        return (
          <View
            key={classIndex}
            accessible
            onLayout={onItemLayout}
            style={isStacked ? styles.row : styles.column}
          >
            <View aria-hidden style={isStacked ? styles.rowSwatch : styles.columnSwatch}>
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
              <Text
                variant={variant}
                style={[isStacked ? styles.rowLimit : styles.columnText, emphasis]}
              >
                {limits[classIndex]}
              </Text>
            )}
            <Text
              variant={variant}
              color="textSecondary"
              style={[isStacked ? styles.rowName : styles.columnText, emphasis]}
            >
              {/* With one word a line, a column is as wide as its longest word. */}
              {isStacked ? name : name.replaceAll(' ', '\n')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 3 },
  column: { minWidth: '18.8%' },
  columnSwatch: { height: SWATCH_HEIGHT, marginBottom: SPACING.xs },
  columnText: { paddingRight: SPACING.xs },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowSwatch: { width: SPACING.xl, height: SWATCH_HEIGHT },
  rowLimit: { minWidth: '36%' },
  rowName: { flex: 1 },
});
