import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { STANDARD_LAYER_DEPTH_CM } from '../../services/calculation/standardLayer';
import { findCrop, getCropName } from '../../services/crops/crops';
import { REFERENCE_V_PCT, type LimingStatus } from '../../services/records/getLimingStatus';
import { formatLayer, formatNeed } from '../../services/text/formatAmounts';
import { joinValueAndUnit } from '../../services/text/formatSoilValue';
import { formatSymbols } from '../../services/text/formatSymbols';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';

function formatBasis(status: LimingStatus, locale: Locale): { figure?: string; note?: string } {
  const { t } = locale;
  switch (status.basis) {
    case 'recommendation': {
      const { need, inputs } = status.recommendation;
      const crop = findCrop(inputs.cropId);
      const notes = [
        need.layerDepthCm !== STANDARD_LAYER_DEPTH_CM && formatLayer(need.layerDepthCm, locale),
        crop && getCropName(crop, locale.language),
      ];
      return {
        figure: joinValueAndUnit(formatNeed(need.needTha, locale)),
        note: notes.filter(Boolean).join(' · ') || undefined,
      };
    }
    case 'baseSaturation':
      return {
        figure: t('samples.badge.baseSaturation', {
          value: locale.formatFixed(status.baseSaturationPct, 1),
        }),
        note: t('samples.badge.reference', { value: REFERENCE_V_PCT }),
      };
    case 'none': {
      if (status.missingFields.length === 0) return { note: t('soil.checkCec') };
      return {
        note: t('samples.badge.addInputs', { inputs: formatSymbols(status.missingFields, locale) }),
      };
    }
  }
}

function StatusChip({ status }: { status: LimingStatus }) {
  const { t } = useLocale();
  if (status.basis === 'none')
    return <Chip icon={CircleDashed} label={t('samples.badge.incomplete')} />;
  return status.isNeeded ? (
    <Chip rating="poor" icon={TriangleAlert} label={t('samples.badge.needed')} />
  ) : (
    <Chip rating="good" icon={Check} label={t('calculation.limingNotRequired')} />
  );
}

/** Says whether the sample needs liming, and what that is based on. */
export function LimingBadge({ status }: { status: LimingStatus }) {
  const { figure, note } = formatBasis(status, useLocale());
  return (
    <View style={styles.row}>
      <StatusChip status={status} />
      <Text variant="caption" color="textSecondary" style={styles.basis}>
        {figure && <Text variant="captionStrong">{figure}</Text>}
        {figure && note && ' · '}
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  basis: { flexShrink: 1 },
});
