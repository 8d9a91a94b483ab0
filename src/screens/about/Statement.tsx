import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';

interface StatementProps {
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** A read-only title and message, which a screen reader speaks together. */
export function Statement({ icon, title, message }: StatementProps) {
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
