import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoilIndices } from '../services/soil/calculateSoilIndices';
import type { UnitPrefs } from '../services/soil/units';
import { formatSoilIndex } from '../services/text/formatSoilValue';
import { useLocale } from '../utils/i18n/useLocale';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

const DISPLAYED_INDICES = ['sumOfBases', 'cecPh7', 'baseSaturationPct', 'alSaturationPct'] as const;
type DisplayedIndex = (typeof DISPLAYED_INDICES)[number];

/** The four columns share one line, which has no room for larger text. */
const MAX_FONT_SCALE = 1.2;

const PERCENT_SIGN = (
  <Text variant="small" color="textSecondaryOnInverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
    {' %'}
  </Text>
);

const IndexLabel = memo(function IndexLabel({
  index,
  unit,
}: {
  index: DisplayedIndex;
  unit: string;
}) {
  const { t } = useLocale();
  const symbol = t(index === 'cecPh7' ? 'soil.cec' : `soil.symbol.${index}`);
  return (
    <Text variant="small" color="textSecondaryOnInverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {unit === '%' ? symbol : `${symbol} ${unit.replace('/dm³', '')}`}
    </Text>
  );
});

interface SoilIndexStripProps {
  indices: SoilIndices;
  unitPrefs: UnitPrefs;
}

/** SB, T, V and m on an inverse surface, in the units of the lab sheet. */
export function SoilIndexStrip({ indices, unitPrefs }: SoilIndexStripProps) {
  const locale = useLocale();
  return (
    <View style={styles.strip}>
      {DISPLAYED_INDICES.map((index) => {
        const value = indices[index];
        const { text, unit } = formatSoilIndex(index, value ?? 0, unitPrefs, locale);
        return (
          <View
            key={index}
            accessible
            testID={`index-${index}`}
            style={unit === '%' ? styles.cell : styles.wideCell}
          >
            <IndexLabel index={index} unit={unit} />
            <Text variant="metric" color="textOnInverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {value === undefined ? '–' : text}
              {value !== undefined && unit === '%' && PERCENT_SIGN}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 5 },
  wideCell: { flex: 6 },
});
