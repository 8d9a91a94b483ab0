import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnitPrefs } from '../services/soil/units';
import { formatSoilIndex } from '../services/text/formatSoilValue';
import { useLocale } from '../utils/i18n/useLocale';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

const DISPLAYED_INDICES = ['sumOfBases', 'cecPh7', 'baseSaturationPct', 'alSaturationPct'] as const;
export type DisplayedIndex = (typeof DISPLAYED_INDICES)[number];

/** The largest scale at which "999,99" fits its column on a screen 320 points wide. */
const MAX_FONT_SCALE = 1.1;

interface SoilIndexValueProps {
  index: DisplayedIndex;
  value: number | undefined;
  unitPrefs: UnitPrefs;
}

export function SoilIndexValue({ index, value, unitPrefs }: SoilIndexValueProps) {
  const locale = useLocale();
  return (
    <Text variant="metric" color="textOnInverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {value === undefined ? '–' : formatSoilIndex(index, value, unitPrefs, locale).text}
    </Text>
  );
}

interface SoilIndexStripProps {
  unitPrefs: UnitPrefs;
  /** Returns a `SoilIndexValue`. A value that changes then renders without the strip. */
  renderValue(index: DisplayedIndex): ReactNode;
}

/** SB, T, V and m on an inverse surface, in the units of the lab sheet. */
export function SoilIndexStrip({ unitPrefs, renderValue }: SoilIndexStripProps) {
  const locale = useLocale();
  return (
    <View style={styles.strip}>
      {DISPLAYED_INDICES.map((index) => {
        const symbol = locale.t(index === 'cecPh7' ? 'soil.cec' : `soil.symbol.${index}`);
        const { unit } = formatSoilIndex(index, 0, unitPrefs, locale);
        return (
          <View
            key={index}
            accessible
            testID={`index-${index}`}
            style={unit === '%' ? styles.cell : styles.wideCell}
          >
            <Text
              variant="small"
              color="textSecondaryOnInverse"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {`${symbol} ${unit.replace('/dm³', '')}`}
            </Text>
            {renderValue(index)}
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
