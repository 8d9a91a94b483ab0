import { StyleSheet, View } from 'react-native';

import { AttributeLabel } from '../../components/AttributeLabel';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { classifyTexture } from '../../services/fertility/classifyTexture';
import type { FertilityAttribute } from '../../services/fertility/fertilityAttribute';
import type { SoilAttribute, SoilField, SoilLayer } from '../../services/soil/analysis';
import { formatClassName } from '../../services/text/formatFertilityClass';
import { useLocale } from '../../utils/i18n/useLocale';
import { useEditorState } from './editorContext';

/**
 * Transparent text that gives every label the same size, which grows with the phone's text size.
 * It is as wide as the longest class chip and, with its padding, as tall as a name over a chip.
 */
const LABEL_SIZER = `${'0'.repeat(16)}\n0`;

function TextureChip({ layer }: { layer: SoilLayer }) {
  const { t } = useLocale();
  const texture = useEditorState(({ layers, errors }) => {
    const { clayPct } = layers[layer];
    return clayPct === undefined || errors[`${layer}.clayPct`]
      ? undefined
      : classifyTexture(clayPct);
  });
  return texture && <Chip label={t(`soil.texture.${texture}`)} />;
}

function FertilityChip({ attribute }: { attribute: SoilAttribute & FertilityAttribute }) {
  const locale = useLocale();
  const fertilityClass = useEditorState(({ fertility, errors }) => {
    const classification = fertility[attribute];
    if (classification.status !== 'classified' || errors[`topsoil.${attribute}`]) return undefined;
    const { table, classIndex, rating } = classification;
    return { scale: table.scale, classIndex, rating };
  });
  if (!fertilityClass) return null;
  const { scale, classIndex, rating } = fertilityClass;
  return <Chip label={formatClassName(scale, classIndex, locale)} rating={rating} />;
}

/** The fertility classes are those of the topsoil, so a subsoil field shows only its texture. */
function ClassChip({ layer, attribute }: SoilField) {
  if (attribute === 'clayPct') return <TextureChip layer={layer} />;
  return (
    layer === 'topsoil' && attribute !== 'remainingP' && <FertilityChip attribute={attribute} />
  );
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
      <View style={styles.content}>
        <AttributeLabel symbol={symbol} name={name} />
        <ClassChip {...field} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  sizer: { paddingVertical: 6, opacity: 0 },
  // Out of the flow, so that a chip that appears or changes moves no field.
  content: {
    ...StyleSheet.absoluteFill,
    right: -SPACING.xs,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
  },
});
