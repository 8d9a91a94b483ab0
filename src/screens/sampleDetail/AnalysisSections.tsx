import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Layers2 from 'lucide-react-native/icons/layers-2';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { classifyTexture } from '../../services/fertility/classifyTexture';
import type { Sample } from '../../services/records/sample';
import {
  SOIL_ATTRIBUTES,
  SUBSOIL_ATTRIBUTES,
  type SoilAnalysis,
  type SoilField,
} from '../../services/soil/analysis';
import type { UnitPrefs } from '../../services/soil/units';
import { formatAttributeName } from '../../services/text/formatFertigramRows';
import { formatMeasurement } from '../../services/text/formatSoilValue';
import { useLocale } from '../../utils/i18n/useLocale';

interface AnalysisSectionsProps {
  sample: Sample;
  onAddValue(field: SoilField): void;
}

function MeasuredValues({ analysis, unitPrefs }: { analysis: SoilAnalysis; unitPrefs: UnitPrefs }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Card>
      {SOIL_ATTRIBUTES.map((attribute) => {
        const value = analysis[attribute];
        if (value === undefined) return null;
        const { text, unit } = formatMeasurement(attribute, value, unitPrefs, locale);
        const symbol = t(`soil.symbol.${attribute}`);
        const name = formatAttributeName(attribute, analysis, locale);
        // pH and clay have no symbol other than their name.
        const labels =
          symbol === t(`soil.name.${attribute}`)
            ? { label: name }
            : { label: symbol, description: name };
        return <ValueRow key={attribute} {...labels} value={text} unit={unit} />;
      })}
      {analysis.clayPct !== undefined && (
        <ValueRow
          label={t('samples.analysis.texture')}
          value={t(`soil.texture.${classifyTexture(analysis.clayPct)}`)}
        />
      )}
    </Card>
  );
}

/** The values of both layers in the sample's units, or a button to add them. */
export function AnalysisSections({ sample, onAddValue }: AnalysisSectionsProps) {
  const { t } = useLocale();
  const { analysis, subsoil, unitPrefs } = sample;
  const hasValues = SOIL_ATTRIBUTES.some((attribute) => analysis[attribute] !== undefined);
  return (
    <>
      <Section title={t('samples.analysis.title')}>
        {hasValues ? (
          <MeasuredValues analysis={analysis} unitPrefs={unitPrefs} />
        ) : (
          <Card isFlush>
            <ListRow
              icon={FlaskConical}
              title={t('samples.analysis.emptyTitle')}
              subtitle={t('samples.analysis.emptyMessage')}
              onPress={() => onAddValue({ layer: 'topsoil', attribute: 'pH' })}
            />
          </Card>
        )}
      </Section>
      <Section title={t('soil.subsoil')}>
        {subsoil ? (
          <MeasuredValues analysis={subsoil} unitPrefs={unitPrefs} />
        ) : (
          <Card isFlush>
            <ListRow
              icon={Layers2}
              title={t('gypsum.addSubsoil')}
              subtitle={t('samples.analysis.subsoilMessage')}
              onPress={() => onAddValue({ layer: 'subsoil', attribute: SUBSOIL_ATTRIBUTES[0] })}
            />
          </Card>
        )}
      </Section>
    </>
  );
}
