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

interface Column {
  title: string;
  form: SampleForm;
}

function ComparisonRow({ field, columns }: { field: SoilField; columns: readonly Column[] }) {
  const locale = useLocale();
  const styles = useStyles();
  const symbol = locale.t(`soil.symbol.${field.attribute}`);
  const units = columns.map(({ form }) => getDisplayUnit(field.attribute, form.unitPrefs));
  const doUnitsDiffer = new Set(units).size > 1;
  return (
    <View accessible style={styles.row}>
      {columns.map(({ title, form }, index) => (
        <Text key={title} variant="small" color="textSecondary" style={styles.cell}>
          {field.layer === 'subsoil' ? `${symbol} (20–40) ` : `${symbol} `}
          <Text variant="captionStrong">{getEntryText(form, field, locale)}</Text>{' '}
          <Text
            variant={doUnitsDiffer ? 'smallStrong' : 'small'}
            color={doUnitsDiffer ? 'primary' : 'textSecondary'}
          >
            {units[index] && getUnitLabel(units[index])}
          </Text>
        </Text>
      ))}
    </View>
  );
}

interface ComparisonTableProps {
  fields: readonly SoilField[];
  columns: readonly Column[];
}

/** Shows `fields` as they would read in each alternative form, to check against the lab sheet. */
export function ComparisonTable({ fields, columns }: ComparisonTableProps) {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View style={styles.row}>
        {columns.map(({ title }) => (
          <Text key={title} variant="smallStrong" style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      {fields.map((field) => (
        <ComparisonRow key={getFieldName(field)} field={field} columns={columns} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  table: {
    gap: 6,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
}));
