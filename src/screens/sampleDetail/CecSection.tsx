import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { useColors } from '../../components/theme/useColors';
import { useStackedLayout } from '../../components/useStackedLayout';
import { calculateCecShares, type CecShares } from '../../services/fertility/calculateCecShares';
import { findMissingFields } from '../../services/fertility/classifyFertility';
import type { SoilAnalysis, SoilField } from '../../services/soil/analysis';
import { SOIL_INDEX_INPUTS } from '../../services/soil/calculateSoilIndices';
import { formatSymbols } from '../../services/text/formatSymbols';
import { useLocale } from '../../utils/i18n/useLocale';

interface CecSectionProps {
  analysis: SoilAnalysis;
  onAddValue(field: SoilField): void;
}

function CecBar({ shares }: { shares: CecShares }) {
  const { t, formatFixed } = useLocale();
  const { cations } = useColors();
  const { isStacked, onItemLayout } = useStackedLayout();
  const attributes = SOIL_INDEX_INPUTS.cecPh7;
  return (
    <Card>
      <View style={styles.bar}>
        {attributes
          .filter((attribute) => shares[attribute] > 0)
          .map((attribute) => (
            <View
              key={attribute}
              style={[
                styles.segment,
                { flex: shares[attribute], backgroundColor: cations[attribute] },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {attributes.map((attribute) => (
          <View
            key={attribute}
            onLayout={onItemLayout}
            style={[styles.legendEntry, isStacked && styles.stackedEntry]}
          >
            <View style={[styles.marker, { backgroundColor: cations[attribute] }]} />
            <Text variant="small">
              {`${t(`soil.symbol.${attribute}`)} `}
              <Text variant="smallStrong">{`${formatFixed(shares[attribute], 1)}%`}</Text>
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function MissingCec({ analysis, onAddValue }: CecSectionProps) {
  const locale = useLocale();
  const { t } = locale;
  const missingFields = findMissingFields('baseSaturationPct', analysis);
  const [firstField] = missingFields;
  return (
    <Card style={styles.missing}>
      <Text variant="caption" color="textSecondary" style={styles.missingText}>
        {firstField
          ? t('samples.cec.missing', { inputs: formatSymbols(missingFields, locale) })
          : t('soil.checkCec')}
      </Text>
      <LinkButton
        label={t('common.addValue')}
        onPress={() => onAddValue({ layer: 'topsoil', attribute: firstField ?? 'Ca' })}
      />
    </Card>
  );
}

/** Each cation's share of T. */
export function CecSection(props: CecSectionProps) {
  const { t } = useLocale();
  const shares = calculateCecShares(props.analysis);
  return (
    <Section title={t('samples.cec.title')}>
      {shares ? <CecBar shares={shares} /> : <MissingCec {...props} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 20 },
  segment: { minWidth: 3, borderRadius: 4 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  legendEntry: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedEntry: { flexGrow: 0, minWidth: '47%' },
  marker: { width: 8, height: 8, borderRadius: 4 },
  missing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 0,
    paddingVertical: SPACING.sm,
  },
  missingText: { flexGrow: 1, flexBasis: '55%' },
});
