import { View } from 'react-native';

import { joinValueAndUnit } from '../../services/text/formatSoilValue';
import type { FormattedStep } from '../../services/text/formatSteps';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';

export function StepRow({ name, formula, substitution, result, note }: FormattedStep) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="captionStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="captionStrong" color="primary" style={styles.result}>
          {joinValueAndUnit(result)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {formula}
      </Text>
      {substitution !== result.text && <Text variant="caption">{`= ${substitution}`}</Text>}
      {note !== undefined && (
        <View style={styles.note}>
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    gap: 2,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  name: { flexGrow: 1, flexShrink: 1 },
  result: { flexShrink: 1 },
  note: {
    marginTop: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
}));
