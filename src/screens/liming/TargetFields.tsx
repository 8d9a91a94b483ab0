import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelMeasurer } from '../../components/fields/LabelMeasurer';
import { SelectField } from '../../components/fields/SelectField';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { findCrop, getCropName, type Crop } from '../../services/crops/crops';
import {
  findManualTargets,
  getFieldText,
  hasTypedTarget,
  type LimingField,
  type LimingForm,
} from '../../services/liming/limingForm';
import type { TargetField } from '../../services/liming/limingRequest';
import { formatInputName } from '../../services/text/formatMethod';
import { formatList } from '../../utils/i18n/formatList';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { useLimingFormActions } from '../shared/useLimingFormActions';
import { InputRow } from './InputRow';
import { LimingInput } from './LimingInput';

const MIN_INPUT_WIDTH = 88;

/** Shows the crop's values for the overridden `fields`, because an override persists across samples. */
function EditedTargets({ crop, fields }: { crop: Crop; fields: TargetField[] }) {
  const locale = useLocale();
  const { setCrop } = useLimingFormActions();
  if (fields.length === 0) return null;
  const tableValues = fields.map(
    (field) => `${formatInputName(field, locale)}\u00a0=\u00a0${locale.formatNumber(crop[field])}`,
  );
  return (
    <View style={styles.edited}>
      <Text variant="caption" color="textSecondary" style={styles.editedText}>
        {locale.t('liming.editedTargets', { values: formatList(tableValues, locale) })}
      </Text>
      <LinkButton label={locale.t('liming.restoreTargets')} onPress={() => setCrop(crop.id)} />
    </View>
  );
}

function formatBalanceNote(form: LimingForm, { t, formatInput }: Locale): string {
  const formatPrnt = (field: LimingField) => getFieldText(form, field, formatInput) || '–';
  return t('liming.balancePrnt', {
    first: formatPrnt('firstPrnt'),
    second: formatPrnt('secondPrnt'),
  });
}

/** One line where the crop's name and the labels leave room. Otherwise V2 and PRNT wrap together. */
const TargetRow = memo(function TargetRow({ cropName }: { cropName: string | undefined }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [labelWidth, setLabelWidth] = useState(0);
  const minWidth = Math.max(MIN_INPUT_WIDTH, labelWidth);
  return (
    <InputRow>
      <LabelMeasurer text={t('liming.field.requiredV')} onMeasure={setLabelWidth} />
      <SelectField
        label={t('liming.crop')}
        value={cropName ?? t('liming.cropPlaceholder')}
        isPlaceholder={cropName === undefined}
        onPress={() => navigation.navigate('CropSelector')}
        style={styles.crop}
      />
      <View style={[styles.inputs, { flexBasis: 2 * minWidth + SPACING.sm }]}>
        <InputRow>
          <LimingInput
            field="requiredV"
            label={t('liming.field.requiredV')}
            unit="%"
            minWidth={minWidth}
          />
          <LimingInput field="prnt" label={t('liming.field.prnt')} unit="%" minWidth={minWidth} />
        </InputRow>
      </View>
    </InputRow>
  );
});

/** The crop and the two inputs that most methods share. */
export function TargetFields({ form }: { form: LimingForm }) {
  const locale = useLocale();
  const { t, language } = locale;
  const crop = findCrop(form.cropId);
  const manualName = hasTypedTarget(form) ? t('crops.manualTarget.title') : undefined;
  return (
    <View>
      <TargetRow cropName={crop ? getCropName(crop, language) : manualName} />
      {form.methodId === 'caMgBalance' && (
        <Text variant="caption" color="textSecondary" style={styles.balanceNote}>
          {formatBalanceNote(form, locale)}
        </Text>
      )}
      {crop && <EditedTargets crop={crop} fields={findManualTargets(form)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { flexGrow: 1, flexShrink: 1, minWidth: 140 },
  inputs: { flexGrow: 1, flexShrink: 1 },
  edited: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  balanceNote: { marginTop: SPACING.xs },
  editedText: { flex: 1 },
});
