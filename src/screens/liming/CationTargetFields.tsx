import type { TargetField } from '../../services/liming/limingRequest';
import { useLocale } from '../../utils/i18n/useLocale';
import { InputRow } from './InputRow';
import { LimingInput } from './LimingInput';

const MIN_FIELD_WIDTH = 152;

/** X and mt, as far as `fields` lists them. */
export function CationTargetFields({ fields }: { fields: readonly TargetField[] }) {
  const { t } = useLocale();
  return (
    <InputRow>
      {fields.includes('caMgSum') && (
        <LimingInput field="caMgSum" label={t('liming.field.caMgSum')} minWidth={MIN_FIELD_WIDTH} />
      )}
      {fields.includes('maxAlSaturation') && (
        <LimingInput
          field="maxAlSaturation"
          label={t('liming.field.maxAlSaturation')}
          unit="%"
          minWidth={MIN_FIELD_WIDTH}
        />
      )}
    </InputRow>
  );
}
