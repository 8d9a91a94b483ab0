import { View } from 'react-native';

import { AttributeLabel } from '../../components/AttributeLabel';
import { UnitSelector } from '../../components/fields/UnitSelector';
import { createStyles } from '../../components/theme/createStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme/metrics';
import type { Unit, UnitAttribute } from '../../services/soil/units';
import { getUnitOptions } from '../../services/text/getUnitOptions';
import { useLocale } from '../../utils/i18n/useLocale';

interface AttributeUnitRowProps {
  attribute: UnitAttribute;
  unit: Unit;
  onChange(unit: Unit): void;
}

export function AttributeUnitRow({ attribute, unit, onChange }: AttributeUnitRowProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const symbol = t(`soil.symbol.${attribute}`);
  const name = t(`soil.name.${attribute}`);
  return (
    <View style={styles.row}>
      <AttributeLabel symbol={symbol} name={name} style={styles.label} />
      <UnitSelector
        label={t('common.unitOf', { name })}
        options={getUnitOptions(attribute)}
        value={unit}
        onChange={onChange}
        style={styles.selector}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
  selector: {
    minWidth: 120,
    // The picker inside the border remains a full touch target.
    minHeight: MIN_TOUCH_SIZE + 2,
    alignSelf: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
