import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createStyles } from './theme/createStyles';
import { RADII } from './theme/metrics';

/** An icon on a tinted square, which leads a row or a tile. */
export function IconTile({ icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color="primary" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
}));
