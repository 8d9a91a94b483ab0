import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FertigramRow } from '../../services/text/formatFertigramRows';
import { joinValueAndUnit } from '../../services/text/formatSoilValue';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { ClassBar } from './ClassBar';
import { HatchedTrack } from './HatchedTrack';

interface AttributeRowProps {
  row: FertigramRow;
  onPress(): void;
  isExpanded?: boolean;
  /** What a screen reader says after the bar's sentence. */
  spokenNote?: string;
  /** Shown under the bar. */
  children?: ReactNode;
}

function formatSentence(
  { nameWithMethod: attribute, value, classLabel }: FertigramRow,
  { t }: Locale,
) {
  return value
    ? t('fertigram.barLabel', { attribute, value: joinValueAndUnit(value), classLabel })
    : t('fertigram.barLabelNoData', { attribute, classLabel });
}

/** One bar with its name, value and class. A screen reader hears it as one sentence. */
export function AttributeRow({
  row,
  onPress,
  isExpanded,
  spokenNote = '',
  children,
}: AttributeRowProps) {
  const locale = useLocale();
  const { attribute, classification, symbol, value } = row;
  const classified = classification.status === 'classified' ? classification : undefined;
  // The name of pH is its symbol.
  const description = attribute === 'pH' ? row.method : row.nameWithMethod;
  return (
    <Touchable
      role="button"
      aria-label={`${formatSentence(row, locale)} ${spokenNote}`.trim()}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.name}>
          {symbol}
          {description && <Text variant="caption" color="textSecondary">{` ${description}`}</Text>}
        </Text>
        {value && (
          <Text variant="value" style={styles.trailing}>
            {value.text}
            {value.unit !== '' && (
              <Text variant="small" color="textSecondary">{` ${value.unit}`}</Text>
            )}
          </Text>
        )}
      </View>
      <View style={styles.chart}>
        <View style={styles.track}>
          {classified ? <ClassBar classified={classified} /> : <HatchedTrack />}
        </View>
        <View style={styles.chip}>
          <Chip label={row.classLabel} rating={classified?.rating} />
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  chart: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // A fixed share keeps the bands of all bars aligned, whatever the length of a class name.
  track: { width: '57%' },
  chip: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  trailing: { marginLeft: 'auto', maxWidth: '100%' },
});
