import Layers2 from 'lucide-react-native/icons/layers-2';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SPACING } from '../../components/theme/metrics';
import { classifyFertility, type Fertility } from '../../services/fertility/classifyFertility';
import { classifyTexture } from '../../services/fertility/classifyTexture';
import { getEntryText } from '../../services/sampleForm/editSampleForm';
import { getDisplayUnit, parseLayer } from '../../services/sampleForm/entry';
import { getFieldName, SOIL_FIELDS } from '../../services/sampleForm/formFields';
import { parseTopsoil } from '../../services/sampleForm/validateSampleForm';
import {
  SUBSOIL_ATTRIBUTES,
  type SoilAnalysis,
  type SoilAttribute,
  type SoilField,
} from '../../services/soil/analysis';
import { formatFertilityClass } from '../../services/text/formatFertilityClass';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { LabMethodField } from './LabMethodField';
import { MeasurementRow } from './MeasurementRow';
import type { SectionProps } from './sectionProps';

/** The fertility classes are those of the topsoil, so a subsoil field shows only its texture. */
function describeClass(
  field: SoilField,
  analysis: SoilAnalysis,
  fertility: Fertility,
  locale: Locale,
) {
  if (field.attribute === 'clayPct' && analysis.clayPct !== undefined) {
    return { classLabel: locale.t(`soil.texture.${classifyTexture(analysis.clayPct)}`) };
  }
  if (
    field.layer === 'subsoil' ||
    field.attribute === 'clayPct' ||
    field.attribute === 'remainingP'
  )
    return {};
  const classification = fertility[field.attribute];
  if (classification.status !== 'classified') return {};
  return {
    classLabel: formatFertilityClass(classification, locale),
    rating: classification.rating,
  };
}

interface AnalysisSectionsProps extends SectionProps {
  isSubsoilOpen: boolean;
  onToggleSubsoil(): void;
}

export function AnalysisSections({
  form,
  errors,
  updateForm,
  fieldProps,
  isSubsoilOpen,
  onToggleSubsoil,
}: AnalysisSectionsProps) {
  const locale = useLocale();
  const { t } = locale;
  const layers = { topsoil: parseTopsoil(form), subsoil: parseLayer(form.subsoil) };
  const fertility = classifyFertility(layers.topsoil);

  function renderRows(layer: SoilField['layer'], attributes: readonly SoilAttribute[]) {
    return SOIL_FIELDS.filter(
      (field) => field.layer === layer && attributes.includes(field.attribute),
    ).map((field) => {
      const name = getFieldName(field);
      return (
        <MeasurementRow
          key={name}
          field={field}
          text={getEntryText(form, field, locale)}
          unit={getDisplayUnit(field.attribute, form.unitPrefs)}
          error={errors[name]}
          focusProps={fieldProps[name]}
          updateForm={updateForm}
          {...(errors[name] ? {} : describeClass(field, layers[layer], fertility, locale))}
        />
      );
    });
  }

  function renderMethod(name: 'pHMethod' | 'pExtractor') {
    return (
      <LabMethodField name={name} value={form[name]} error={errors[name]} updateForm={updateForm} />
    );
  }

  return (
    <>
      <Section title={t('editor.section.phAndPhosphorus')}>
        <Card>
          {renderRows('topsoil', ['pH'])}
          {renderMethod('pHMethod')}
          <Divider />
          {renderRows('topsoil', ['P'])}
          {renderMethod('pExtractor')}
        </Card>
      </Section>
      <Section title={t('editor.section.cations')}>
        <Card>{renderRows('topsoil', ['K', 'Ca', 'Mg', 'Al', 'HAl'])}</Card>
      </Section>
      <Section title={t('editor.section.organicMatterAndTexture')}>
        <Card>{renderRows('topsoil', ['organicMatter', 'clayPct', 'remainingP'])}</Card>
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
          <View style={styles.subsoil}>{renderRows('subsoil', SUBSOIL_ATTRIBUTES)}</View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  subsoil: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
