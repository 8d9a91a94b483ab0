import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface InfoRowProps {
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** A read-only title and message, which a screen reader speaks together. */
export function InfoRow({ icon, title, message }: InfoRowProps) {
  return (
    <View accessible style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
