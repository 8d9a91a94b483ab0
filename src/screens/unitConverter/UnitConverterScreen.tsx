import { useState } from 'react';

import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { getValueRule, INITIAL_CONVERSION, selectAttribute } from '../../services/soil/conversion';
import { getUnitLabel } from '../../services/soil/units';
import { formatNumberError } from '../../utils/i18n/formatNumberError';
import { useLocale } from '../../utils/i18n/useLocale';
import { getValidValue, validateNumber } from '../../utils/validateNumber';
import { AttributeSelector } from './AttributeSelector';
import { ConversionResult } from './ConversionResult';
import { UnitChoices } from './UnitChoices';

export function UnitConverterScreen() {
  const locale = useLocale();
  const { t } = locale;
  const [conversion, setConversion] = useState(INITIAL_CONVERSION);
  const [text, setText] = useState('');
  const { attribute, fromUnit, toUnit } = conversion;
  const validation = validateNumber(text, getValueRule(conversion));
  const unitLabel = getUnitLabel(fromUnit);
  return (
    <Screen header={<ScreenHeader title={t('converter.title')} />}>
      <AttributeSelector
        value={attribute}
        onChange={(selected) => setConversion(selectAttribute(conversion, selected))}
      />
      <ConversionResult conversion={conversion} value={getValidValue(validation)} />
      <TextField
        label={t('converter.value')}
        inputMode="decimal"
        unit={unitLabel}
        value={text}
        onChangeText={setText}
        error={formatNumberError(validation, locale, unitLabel)}
        hint={t('converter.rounding')}
      />
      <UnitChoices conversion={conversion} onChange={setConversion} />
      {[fromUnit, toUnit].includes('g/dm3') && (
        <Notice tone="info" message={t('converter.densityNote')} />
      )}
    </Screen>
  );
}
