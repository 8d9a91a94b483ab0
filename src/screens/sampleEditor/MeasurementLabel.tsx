import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { classifyTexture } from '../../services/fertility/classifyTexture';
import type { Rating } from '../../services/fertility/rating';
import { getFieldName } from '../../services/sampleForm/formFields';
import type { SoilField } from '../../services/soil/analysis';
import { formatFertilityClass } from '../../services/text/formatFertilityClass';
import type { EditorState } from '../../store/createEditorStore';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { useEditorState } from './editorContext';

/** Unseen text that gives every label the same width, which grows with the phone's text size. */
const LABEL_SIZER = '0'.repeat(15);

/** The fertility classes are those of the topsoil, so a subsoil field shows only its texture. */
function describeClass(
  field: SoilField,
  { errors, layers, fertility }: EditorState,
  locale: Locale,
): { label: string; rating?: Rating } | undefined {
  const { layer, attribute } = field;
  const value = layers[layer][attribute];
  if (value === undefined || errors[getFieldName(field)]) return undefined;
  if (attribute === 'clayPct') return { label: locale.t(`soil.texture.${classifyTexture(value)}`) };
  if (layer === 'subsoil' || attribute === 'remainingP') return undefined;
  const classification = fertility[attribute];
  if (classification.status !== 'classified') return undefined;
  return { label: formatFertilityClass(classification, locale), rating: classification.rating };
}

function ClassChip({ field }: { field: SoilField }) {
  const locale = useLocale();
  const chipProps = useEditorState((state) => describeClass(field, state, locale));
  return chipProps && <Chip {...chipProps} />;
}

/** The symbol and name of a field, over the class of its value. */
export function MeasurementLabel({ field }: { field: SoilField }) {
  const { t } = useLocale();
  const { attribute } = field;
  const symbol = t(`soil.symbol.${attribute}`);
  const name =
    attribute === 'HAl' || attribute === 'organicMatter' || attribute === 'remainingP'
      ? t(`editor.shortName.${attribute}`)
      : t(`soil.name.${attribute}`);
  return (
    <View style={styles.label}>
      <Text aria-hidden variant="caption" style={styles.sizer}>
        {LABEL_SIZER}
      </Text>
      <Text aria-hidden variant="bodyStrong">
        {symbol}
        {name !== symbol && <Text variant="caption" color="textSecondary">{` ${name}`}</Text>}
      </Text>
      <ClassChip field={field} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', alignItems: 'flex-start' },
  sizer: { height: 0, opacity: 0, overflow: 'hidden' },
});
