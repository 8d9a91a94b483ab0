import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createStyles } from '../../../components/theme/createStyles';
import { RADII, SPACING } from '../../../components/theme/metrics';
import { Touchable } from '../../../components/Touchable';
import { getCropName, type Crop } from '../../../services/crops/crops';
import { usePreferences } from '../../../store/hooks';
import { useLocale } from '../../../utils/i18n/useLocale';

interface CropRowProps {
  crop: Crop;
  /** The rows of a group share one card, whose corners the first and the last one draw. */
  isFirst: boolean;
  isLast: boolean;
  onPress(crop: Crop): void;
}

export const CropRow = memo(function CropRow({ crop, isFirst, isLast, onPress }: CropRowProps) {
  const { t, language, formatNumber, formatFixed } = useLocale();
  const styles = useStyles();
  const isSelected = usePreferences(({ limingForm }) => limingForm.cropId === crop.id);
  return (
    <Touchable
      role="button"
      onPress={() => onPress(crop)}
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      <View style={styles.content}>
        <Text variant="bodyStrong">{getCropName(crop, language)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('crops.rowValues', {
            caMgSum: formatFixed(crop.caMgSum, 1),
            maxV: formatNumber(crop.maxV),
            maxAlSaturation: formatNumber(crop.maxAlSaturation),
          })}
        </Text>
        {isSelected && (
          <Text variant="captionStrong" color="primary">
            {t('crops.currentTarget')}
          </Text>
        )}
      </View>
      <View style={styles.target}>
        <Text variant="small" color="textSecondary">
          {t('crops.requiredVSymbol')}
        </Text>
        <Text variant="metric" color="primary">{`${formatNumber(crop.requiredV)}%`}</Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  selected: { backgroundColor: colors.primaryContainer },
  content: { flex: 1, gap: 2 },
  target: { alignItems: 'flex-end' },
}));
