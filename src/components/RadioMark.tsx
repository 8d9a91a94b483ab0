import { View } from 'react-native';

import { createStyles } from './theme/createStyles';

/** The circle of a radio row. The row itself carries the role and the state. */
export function RadioMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return <View style={[styles.mark, isSelected && styles.selected]} />;
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  selected: { borderWidth: 6, borderColor: colors.primary, backgroundColor: colors.onPrimary },
}));
