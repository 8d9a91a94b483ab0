import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { ColorName } from '../../components/theme/colors';
import { createStyles } from '../../components/theme/createStyles';
import { RADII, SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';

interface SaturationGaugeProps {
  currentV: number;
  projectedV: number | undefined;
  maxV: number | undefined;
  exceedsMaxV: boolean;
}

interface ReadingProps {
  label: string;
  value: string;
  color: ColorName;
}

const Reading = memo(function Reading({ label, value, color }: ReadingProps) {
  return (
    <Text variant="caption" color="textSecondaryOnInverse">
      {`${label} `}
      <Text variant="captionStrong" color={color}>{`${value}%`}</Text>
    </Text>
  );
});

/** Base saturation now, after liming and at its maximum, on a track from 0 to 100 %. */
export function SaturationGauge({ currentV, projectedV, maxV, exceedsMaxV }: SaturationGaugeProps) {
  const { t, formatFixed, formatNumber } = useLocale();
  const styles = useStyles();
  const projectedPct = projectedV ?? 0;
  return (
    <>
      <View aria-hidden style={styles.track}>
        {exceedsMaxV && <View style={[styles.bar, styles.excess, { width: `${projectedPct}%` }]} />}
        <View
          style={[
            styles.bar,
            styles.projected,
            { width: `${Math.min(projectedPct, maxV ?? 100)}%` },
          ]}
        />
        <View style={[styles.bar, styles.current, { width: `${currentV}%` }]} />
        {maxV !== undefined && <View style={[styles.marker, { left: `${maxV}%` }]} />}
      </View>
      <View accessible style={styles.readings}>
        <Reading label={t('liming.gauge.now')} value={formatFixed(currentV, 1)} color="accent" />
        {projectedV !== undefined && (
          <Reading
            label={t('liming.gauge.after')}
            value={formatFixed(projectedV, 1)}
            color={exceedsMaxV ? 'warningOnInverse' : 'positiveOnInverse'}
          />
        )}
        {maxV !== undefined && (
          <Reading label={t('liming.gauge.max')} value={formatNumber(maxV)} color="textOnInverse" />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 10,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.trackOnInverse,
  },
  bar: { position: 'absolute', height: '100%', borderRadius: RADII.pill },
  current: { backgroundColor: colors.accent },
  projected: { backgroundColor: colors.positiveOnInverse },
  excess: { backgroundColor: colors.warningOnInverse },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textOnInverse,
  },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
