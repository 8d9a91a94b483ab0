import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SoilIllustration } from './motif/SoilIllustration';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration's seedling, for a failure or a search without results. */
  icon?: LucideIcon;
  /** Action buttons under `message`. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <SoilIllustration icon={icon} />
      <View style={styles.text}>
        <Text variant="title" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.lg },
});
