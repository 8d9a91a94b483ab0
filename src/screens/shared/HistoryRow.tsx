import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import Mountain from 'lucide-react-native/icons/mountain';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Stone from 'lucide-react-native/icons/stone';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { findCrop, getCropName } from '../../services/crops/crops';
import type { HistoryEntry } from '../../services/platform/repository';
import { isBasedOnEarlierValues } from '../../services/records/getAnalysisFingerprint';
import type { Recommendation } from '../../services/records/recommendation';
import type { Sample } from '../../services/records/sample';
import { formatLayer, formatNeed } from '../../services/text/formatAmounts';
import { formatMethodName } from '../../services/text/formatMethod';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** The sample as it is now. */
  sample: Sample;
}

function formatTitle({ kind, inputs }: Recommendation, { t, language }: Locale): string {
  const product = t(`samples.history.${kind}`);
  const crop = kind === 'liming' ? findCrop(inputs.cropId) : undefined;
  return crop ? `${product} · ${getCropName(crop, language)}` : product;
}

function formatSubtitle({ kind, inputs, need }: Recommendation, locale: Locale): string {
  const methodName = formatMethodName(inputs.request.methodId, locale);
  return kind === 'liming'
    ? `${methodName} · ${formatLayer(need.layerDepthCm, locale)}`
    : methodName;
}

function NeedChip({ recommendation: { kind, need } }: { recommendation: Recommendation }) {
  const { t } = useLocale();
  // Without subsoil values, gypsum is never called required or not required.
  if (kind === 'gypsum' && need.indication === 'notAssessed') {
    return <Chip rating="fair" label={t('samples.history.estimate')} />;
  }
  return need.needTha === 0 ? (
    <Chip rating="good" label={t('samples.history.notRequired')} />
  ) : null;
}

/** One saved recommendation, which opens when pressed. */
export const HistoryRow = memo(function HistoryRow({ entry, sample }: HistoryRowProps) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { recommendation, reports } = entry;
  const need = formatNeed(recommendation.need.needTha, locale);
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('Recommendation', { recommendationId: recommendation.id })}
      style={styles.row}
    >
      <IconTile icon={recommendation.kind === 'liming' ? Mountain : Stone} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.title}>
            {formatTitle(recommendation, locale)}
          </Text>
          <Text variant="metric">
            {need.text}
            <Text variant="small" color="textSecondary">{` ${need.unit}`}</Text>
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {formatSubtitle(recommendation, locale)}
        </Text>
        <View style={styles.notes}>
          <Text variant="caption" color="textSecondary">
            {locale.formatTimestamp(recommendation.createdAt)}
          </Text>
          {reports.length > 0 && (
            <Chip
              icon={FileCheck}
              label={t('samples.history.pdfCount', { count: reports.length })}
            />
          )}
          <NeedChip recommendation={recommendation} />
          {isBasedOnEarlierValues(recommendation, sample) && (
            <Chip rating="poor" icon={RotateCcwClock} label={t('samples.history.earlierValues')} />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexBasis: '55%' },
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
