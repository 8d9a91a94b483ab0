import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { SPACING } from '../../components/theme/metrics';
import { ValueRow } from '../../components/ValueRow';
import { LIMESTONE_FIELDS } from '../../services/liming/limingForm';
import { formatNeed } from '../../services/text/formatAmounts';
import { useLocale } from '../../utils/i18n/useLocale';
import { InputRow } from './InputRow';
import { LimingInput } from './LimingInput';

const LIMESTONE_PROPERTIES = ['caoPct', 'mgoPct', 'prnt'] as const;

interface LimestoneFieldsProps {
  name: string;
  fields: (typeof LIMESTONE_FIELDS)[number];
  doseTha: number | undefined;
}

function LimestoneFields({ name, fields, doseTha }: LimestoneFieldsProps) {
  const locale = useLocale();
  const styles = useStyles();
  const dose = doseTha === undefined ? undefined : formatNeed(doseTha, locale);
  return (
    <View style={styles.limestone}>
      <ValueRow label={name} value={dose?.text ?? ''} unit={dose?.unit} />
      <InputRow>
        {LIMESTONE_PROPERTIES.map((property) => {
          const label = locale.t(`liming.limestoneField.${property}`);
          return (
            <LimingInput
              key={property}
              field={fields[property]}
              label={label}
              accessibilityLabel={`${name}: ${label}`}
              minWidth={76}
            />
          );
        })}
      </InputRow>
    </View>
  );
}

/** The targets and the two limestones of the Ca/Mg balance, each with its dose once solved. */
export function BalanceFields({ dosesTha }: { dosesTha: readonly number[] | undefined }) {
  const { t } = useLocale();
  return (
    <>
      <InputRow>
        <LimingInput
          field="caTargetPct"
          label={t('liming.field.caTargetPct')}
          unit="%"
          minWidth={120}
        />
        <LimingInput
          field="mgTargetPct"
          label={t('liming.field.mgTargetPct')}
          unit="%"
          minWidth={120}
        />
      </InputRow>
      <Text variant="caption" color="textSecondary">
        {t('liming.balanceHint')}
      </Text>
      {LIMESTONE_FIELDS.map((fields, index) => (
        <LimestoneFields
          key={fields.prnt}
          name={t('calculation.limestone', { number: String(index + 1) })}
          fields={fields}
          doseTha={dosesTha?.[index]}
        />
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  limestone: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
}));
