import { View } from 'react-native';

import type { ClassifiedValue } from '../../services/fertility/classifyFertility';
import type { FertilityAttribute } from '../../services/fertility/fertilityAttribute';
import type { UnitPrefs } from '../../services/soil/units';
import { formatClassTable } from '../../services/text/formatClassTable';
import { formatClassLimits } from '../../services/text/formatFertilityValue';
import { useLocale } from '../../utils/i18n/useLocale';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { RADII, SPACING } from '../theme/metrics';
import { ClassScale } from './ClassScale';

interface ClassDetailsProps {
  attribute: FertilityAttribute;
  classified: ClassifiedValue;
  unitPrefs: UnitPrefs;
}

/** A bar's class limits, what the attribute means for the crop, and the table used. */
export function ClassDetails({ attribute, classified, unitPrefs }: ClassDetailsProps) {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ClassScale
        scale={classified.table.scale}
        limits={formatClassLimits(attribute, classified, unitPrefs, locale)}
        currentIndex={classified.classIndex}
      />
      <Text variant="caption">{locale.t(`fertigram.meaning.${attribute}`)}</Text>
      <Text variant="small" color="textSecondary">
        {formatClassTable(classified.table, unitPrefs, locale)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
}));
