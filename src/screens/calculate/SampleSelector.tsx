import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { RadioList } from '../../components/RadioList';
import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { RADII, SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import type { Sample } from '../../services/records/sample';
import { usePreferenceActions, useSamples } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';

function joinLabels(...labels: string[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** The calculated sample, on the tab's inverse header. */
export function SampleSelector({ sample }: { sample: Sample }) {
  const { t, formatDate } = useLocale();
  const styles = useStyles();
  const samples = useSamples((state) => state.samples);
  const { updatePreferences } = usePreferenceActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSample(lastSampleId: string): void {
    updatePreferences({ lastSampleId });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={`${t('calculator.sample')}: ${joinLabels(sample.code, sample.customerName)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong" color="textOnInverse">
            {sample.code}
          </Text>
          <Text variant="small" color="textSecondaryOnInverse" numberOfLines={2}>
            {sample.customerName || formatDate(sample.sampledAt)}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={18} color="accent" />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('calculator.chooseSample')} onClose={() => setIsSheetOpen(false)}>
          <RadioList
            label={t('calculator.sample')}
            options={samples.map(({ id, code, customerName, sampledAt }) => ({
              value: id,
              label: code,
              description: joinLabels(customerName, formatDate(sampledAt)),
            }))}
            value={sample.id}
            onChange={selectSample}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.trackOnInverse,
  },
  labels: { flexShrink: 1 },
}));
