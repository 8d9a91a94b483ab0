import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectField } from '../../components/fields/SelectField';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { findCrop, getCropName, type Crop } from '../../services/crops/crops';
import {
  findManualTargets,
  getFieldText,
  type LimingField,
  type LimingForm,
} from '../../services/liming/limingForm';
import { TARGET_FIELDS, type TargetField } from '../../services/liming/limingRequest';
import { formatInputName } from '../../services/text/formatMethod';
import { formatList } from '../../utils/i18n/formatList';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { useLimingFormActions } from '../shared/useLimingFormActions';
import { InputRow } from './InputRow';
import { LimingInput } from './LimingInput';

/** An edited target is remembered, so it must not pass for the crop table's on the next sample. */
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

const CropField = memo(function CropField({ value }: { value: string }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <SelectField
      label={t('liming.crop')}
      value={value}
      onPress={() => navigation.navigate('CropSelector')}
      style={styles.crop}
    />
  );
});

/** The crop and the two inputs that most methods share. */
export function TargetFields({ form }: { form: LimingForm }) {
  const locale = useLocale();
  const { t, language } = locale;
  const crop = findCrop(form.cropId);
  const hasTypedTarget = TARGET_FIELDS.some((field) => form.texts[field]);
  const noCropLabel = t(hasTypedTarget ? 'crops.manualTarget.title' : 'crops.selectorTitle');
  return (
    <View>
      <InputRow>
        <CropField value={crop ? getCropName(crop, language) : noCropLabel} />
        <LimingInput field="requiredV" label={t('liming.field.requiredV')} unit="%" />
        <LimingInput field="prnt" label={t('liming.field.prnt')} unit="%" />
      </InputRow>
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
  // One line on a tablet, and a line of its own on a phone.
  crop: { flexGrow: 1, flexBasis: 280 },
  edited: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  balanceNote: { marginTop: SPACING.xs },
  editedText: { flex: 1 },
});
