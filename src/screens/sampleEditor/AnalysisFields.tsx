import Layers2 from 'lucide-react-native/icons/layers-2';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SPACING } from '../../components/theme/metrics';
import { SUBSOIL_ATTRIBUTES, type SoilAttribute } from '../../services/soil/analysis';
import { useLocale } from '../../utils/i18n/useLocale';
import { LabMethodField } from './LabMethodField';
import { MeasurementRow } from './MeasurementRow';

function TopsoilRows({ attributes }: { attributes: readonly SoilAttribute[] }) {
  return attributes.map((attribute) => (
    <MeasurementRow key={attribute} field={{ layer: 'topsoil', attribute }} />
  ));
}

interface AnalysisFieldsProps {
  isSubsoilOpen: boolean;
  onToggleSubsoil(): void;
}

export function AnalysisFields({ isSubsoilOpen, onToggleSubsoil }: AnalysisFieldsProps) {
  const { t } = useLocale();
  return (
    <>
      <Section title={t('editor.section.phAndPhosphorus')}>
        <Card>
          <TopsoilRows attributes={['pH']} />
          <LabMethodField name="pHMethod" />
          <Divider />
          <TopsoilRows attributes={['P']} />
          <LabMethodField name="pExtractor" />
        </Card>
      </Section>
      <Section title={t('editor.section.cations')}>
        <Card>
          <TopsoilRows attributes={['K', 'Ca', 'Mg', 'Al', 'HAl']} />
        </Card>
      </Section>
      <Section title={t('editor.section.organicMatterAndTexture')}>
        <Card>
          <TopsoilRows attributes={['organicMatter', 'clayPct', 'remainingP']} />
        </Card>
      </Section>
      <Card isFlush>
        <ListRow
          icon={Layers2}
          title={t('soil.subsoil')}
          subtitle={t('editor.subsoilHint')}
          isExpanded={isSubsoilOpen}
          onPress={onToggleSubsoil}
        />
        {isSubsoilOpen && (
          <View style={styles.subsoil}>
            {SUBSOIL_ATTRIBUTES.map((attribute) => (
              <MeasurementRow key={attribute} field={{ layer: 'subsoil', attribute }} />
            ))}
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  subsoil: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
