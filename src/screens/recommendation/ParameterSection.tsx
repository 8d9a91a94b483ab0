import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import type { Recommendation } from '../../services/records/recommendation';
import { formatParameters } from '../../services/text/formatParameters';
import { useLocale } from '../../utils/i18n/useLocale';

export function ParameterSection({ recommendation }: { recommendation: Recommendation }) {
  const locale = useLocale();
  return (
    <Section title={locale.t('report.recommendation.parameters')}>
      <Card>
        {formatParameters(recommendation, locale).map(({ label, value, note }) => (
          <View key={label}>
            <ValueRow label={label} value={value} />
            {note !== undefined && (
              <Text variant="caption" color="textSecondary" style={styles.note}>
                {note}
              </Text>
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'right' } });
