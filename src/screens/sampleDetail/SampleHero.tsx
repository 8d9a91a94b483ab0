import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SoilHero } from '../../components/screen/SoilHero';
import { SoilIndexStrip } from '../../components/SoilIndexStrip';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import type { Sample } from '../../services/records/sample';
import { calculateSoilIndices } from '../../services/soil/calculateSoilIndices';
import { formatLayer } from '../../services/text/formatAmounts';
import { useLocale } from '../../utils/i18n/useLocale';

const preventLineBreaks = (text: string) => text.replaceAll(' ', '\u00A0');

export function SampleHero({ sample }: { sample: Sample }) {
  const locale = useLocale();
  const labels = [
    sample.customerName,
    preventLineBreaks(locale.formatDate(sample.sampledAt)),
    preventLineBreaks(formatLayer(sample.depthCm, locale)),
  ];
  return (
    <SoilHero>
      <Text variant="largeTitle" color="textOnInverse" role="heading">
        {sample.code}
      </Text>
      <Text variant="caption" color="textSecondaryOnInverse">
        {labels.filter(Boolean).join(' · ')}
      </Text>
      {sample.location !== '' && (
        <View style={styles.location}>
          <Icon icon={MapPin} size={14} color="textSecondaryOnInverse" />
          <Text variant="caption" color="textSecondaryOnInverse" style={styles.locationText}>
            {sample.location}
          </Text>
        </View>
      )}
      <View style={styles.indices}>
        <SoilIndexStrip
          indices={calculateSoilIndices(sample.analysis)}
          unitPrefs={sample.unitPrefs}
        />
      </View>
    </SoilHero>
  );
}

const styles = StyleSheet.create({
  location: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  locationText: { flex: 1 },
  indices: { marginTop: SPACING.sm },
});
