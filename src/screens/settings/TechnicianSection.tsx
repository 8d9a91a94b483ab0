import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SignatureImage } from '../../components/signature/SignatureImage';
import { LIGHT_COLORS } from '../../components/theme/colors';
import { RADII, SPACING } from '../../components/theme/metrics';
import { useSettings } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';

export function TechnicianSection({ onEdit }: { onEdit(): void }) {
  const { t } = useLocale();
  const { technicianName, technicianReg, signatureDataUri } = useSettings((settings) => settings);
  const missingDetailsHint = technicianName
    ? t('settings.technician.noRegistration')
    : t('settings.technician.addHint');
  return (
    <Section title={t('settings.technician.title')}>
      <Card isFlush>
        <ListRow
          icon={UserRoundPen}
          title={technicianName || t('settings.technician.add')}
          subtitle={technicianReg || missingDetailsHint}
          onPress={onEdit}
        />
        {signatureDataUri !== undefined && (
          <View style={styles.paper}>
            <SignatureImage
              dataUri={signatureDataUri}
              label={t('settings.technician.savedSignature')}
              style={styles.signature}
            />
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Dark ink needs a light background in the dark theme too.
  paper: {
    margin: SPACING.lg,
    marginTop: 0,
    padding: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.border,
    backgroundColor: LIGHT_COLORS.surface,
  },
  signature: { height: 64 },
});
