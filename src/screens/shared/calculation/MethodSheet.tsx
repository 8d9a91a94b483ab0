import { View } from 'react-native';

import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../components/theme/createStyles';
import { RADII, SPACING } from '../../../components/theme/metrics';
import { formatMethodInfo, type MethodId } from '../../../services/text/formatMethod';
import { useLocale } from '../../../utils/i18n/useLocale';

function Topic({ title, lines }: { title: string; lines: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.topic}>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {lines.map((line) => (
        <Text key={line} color="textSecondary">
          {line}
        </Text>
      ))}
    </View>
  );
}

export function MethodSheet({ methodId, onClose }: { methodId: MethodId; onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const info = formatMethodInfo(methodId, locale);
  return (
    <Sheet title={info.name} onClose={onClose}>
      <Text>{info.summary}</Text>
      <View style={styles.formulas}>
        {info.formulas.map((formula) => (
          <Text key={formula} variant="captionStrong">
            {formula}
          </Text>
        ))}
      </View>
      {info.criteria.length > 0 && (
        <Topic
          title={t('gypsum.criteria.title')}
          lines={[`${t('gypsum.criteria.rule')}:`, ...info.criteria]}
        />
      )}
      <Topic title={t('calculator.info.scope')} lines={[info.scope]} />
      <Topic title={t('calculator.info.source')} lines={[info.source]} />
      <Topic title={t('calculator.info.evidence')} lines={[info.evidence]} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  formulas: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  topic: { gap: SPACING.xs },
}));
