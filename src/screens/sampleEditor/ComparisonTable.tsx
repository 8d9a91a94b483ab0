import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { RADII, SPACING } from '../../components/theme/metrics';
import type { SampleForm } from '../../services/records/editorDraft';
import { getEntryText } from '../../services/sampleForm/editSampleForm';
import { getDisplayUnit } from '../../services/sampleForm/entry';
import { getFieldName } from '../../services/sampleForm/formFields';
import type { SoilField } from '../../services/soil/analysis';
import { getUnitLabel } from '../../services/soil/units';
import { useLocale } from '../../utils/i18n/useLocale';

interface ComparisonTableProps {
  fields: readonly SoilField[];
  columns: readonly { title: string; form: SampleForm }[];
}

/** Shows `fields` as they would read in each alternative form, to check against the lab sheet. */
export function ComparisonTable({ fields, columns }: ComparisonTableProps) {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View style={styles.row}>
        <View style={styles.symbol} />
        {columns.map(({ title }) => (
          <Text key={title} variant="smallStrong" color="textSecondary" style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      {fields.map((field) => (
        <View key={getFieldName(field)} accessible style={styles.row}>
          <View style={styles.symbol}>
            <Text variant="captionStrong">{locale.t(`soil.symbol.${field.attribute}`)}</Text>
            {field.layer === 'subsoil' && (
              <Text variant="small" color="textSecondary">
                20–40
              </Text>
            )}
          </View>
          {columns.map(({ title, form }) => {
            const unit = getDisplayUnit(field.attribute, form.unitPrefs);
            return (
              <Text key={title} variant="captionStrong" style={styles.cell}>
                {getEntryText(form, field, locale)}
                <Text variant="small" color="textSecondary">
                  {unit && ` ${getUnitLabel(unit)}`}
                </Text>
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  table: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  symbol: { flex: 1 },
  cell: { flex: 2.3 },
}));
