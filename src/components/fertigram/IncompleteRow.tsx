import { StyleSheet, View } from 'react-native';

import type { Classification, ClassifiedValue } from '../../services/fertility/classifyFertility';
import { isDerivedAttribute } from '../../services/fertility/fertilityAttribute';
import type { ClassRequirement } from '../../services/fertility/selectClassTable';
import type { SoilAttribute } from '../../services/soil/analysis';
import type { FertigramRow } from '../../services/text/formatFertigramRows';
import { formatSymbols } from '../../services/text/formatSymbols';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { AttributeRow } from './AttributeRow';

/** The editor field that satisfies each requirement. A method is chosen beside its value. */
const REQUIREMENT_FIELDS: Record<ClassRequirement, SoilAttribute> = {
  pHMethod: 'pH',
  pExtractor: 'P',
  clayOrRemainingP: 'clayPct',
};

interface IncompleteRowProps {
  row: FertigramRow;
  classification: Exclude<Classification, ClassifiedValue>;
  onAddValue(field: SoilAttribute): void;
}

function describeMissingData(
  { row, classification }: Omit<IncompleteRowProps, 'onAddValue'>,
  locale: Locale,
): { reason: string; field: SoilAttribute } {
  const { t } = locale;
  if (classification.status === 'unclassified') {
    const { requirement } = classification;
    return {
      reason: t(`fertigram.missing.${requirement}`),
      field: REQUIREMENT_FIELDS[requirement],
    };
  }
  const [field] = classification.missingFields;
  if (!field) return { reason: t('soil.checkCec'), field: 'Ca' };
  if (!isDerivedAttribute(row.attribute))
    return { reason: t('fertigram.missing.notMeasured'), field };
  const inputs = formatSymbols(classification.missingFields, locale);
  return { reason: t('fertigram.missing.derived', { inputs }), field };
}

/** An attribute without data or without a class. The whole row is its "Add value" button. */
export function IncompleteRow({ onAddValue, ...props }: IncompleteRowProps) {
  const locale = useLocale();
  const { reason, field } = describeMissingData(props, locale);
  const actionLabel = locale.t('common.addValue');
  return (
    <AttributeRow
      row={props.row}
      spokenNote={`${reason}. ${actionLabel}`}
      onPress={() => onAddValue(field)}
    >
      <View style={styles.note}>
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {reason}
        </Text>
        <Text variant="captionStrong" color="primary">
          {actionLabel}
        </Text>
      </View>
    </AttributeRow>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: 2 },
  reason: { flexGrow: 1, flexBasis: '60%' },
});
