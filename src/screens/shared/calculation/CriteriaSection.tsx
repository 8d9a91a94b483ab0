import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/metrics';
import type { AssessedCriterion } from '../../../services/gypsum/criterion';
import { formatCriterion, type FormattedCriterion } from '../../../services/text/formatCriterion';
import { useLocale } from '../../../utils/i18n/useLocale';

function CriterionRow({ condition, measuredValue, verdict, isMet }: FormattedCriterion) {
  const { t } = useLocale();
  const rating = isMet ? 'poor' : 'good';
  return (
    <View accessible style={styles.row}>
      <View style={styles.content}>
        <Text variant="bodyStrong">{condition}</Text>
        {measuredValue !== undefined && (
          <Text variant="caption" color="textSecondary">
            {t('gypsum.criteria.measured', { value: measuredValue })}
          </Text>
        )}
      </View>
      <Chip label={verdict} rating={measuredValue === undefined ? undefined : rating} />
    </View>
  );
}

export function CriteriaSection({ criteria }: { criteria: readonly AssessedCriterion[] }) {
  const locale = useLocale();
  return (
    <Section title={locale.t('gypsum.criteria.title')}>
      <Card>
        <Text variant="caption" color="textSecondary">
          {locale.t('gypsum.criteria.rule')}
        </Text>
        {criteria.map((criterion) => (
          <CriterionRow key={criterion.measure} {...formatCriterion(criterion, locale)} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  content: { flexGrow: 1, flexShrink: 1 },
});
