import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoilIndex, SoilIndices } from '../services/soil/calculateSoilIndices';
import type { UnitPrefs } from '../services/soil/units';
import { formatSoilIndex } from '../services/text/formatSoilValue';
import { useLocale } from '../utils/i18n/useLocale';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

const DISPLAYED_INDICES = ['sumOfBases', 'cecPh7', 'baseSaturationPct', 'alSaturationPct'] as const;

const IndexLabel = memo(function IndexLabel({ index, unit }: { index: SoilIndex; unit: string }) {
  const { t } = useLocale();
  return (
    <Text variant="small" color="textSecondaryOnInverse" maxFontSizeMultiplier={1.3}>
      {`${t(`soil.symbol.${index}`)} ${unit.replace('/dm³', '')}`}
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
          <View key={index} accessible testID={`index-${index}`} style={styles.cell}>
            <IndexLabel index={index} unit={unit} />
            <Text variant="metric" color="textOnInverse" maxFontSizeMultiplier={1.2}>
              {value === undefined ? '–' : text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: 52 },
});
