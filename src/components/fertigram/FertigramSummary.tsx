import type { Fertility } from '../../services/fertility/classifyFertility';
import { formatFertilitySummary } from '../../services/text/formatFertilitySummary';
import { useLocale } from '../../utils/i18n/useLocale';
import { ResultCard } from '../ResultCard';
import { Text } from '../Text';

export function FertigramSummary({ fertility }: { fertility: Fertility }) {
  const { title, message } = formatFertilitySummary(fertility, useLocale());
  return (
    <ResultCard hasBands>
      <Text variant="heading" color="textOnInverse" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="textSecondaryOnInverse">
        {message}
      </Text>
    </ResultCard>
  );
}
