import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={14} color="error" />
      </View>
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
