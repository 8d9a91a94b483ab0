import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING } from './theme/metrics';
import { useColors } from './theme/useColors';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

interface NoticeProps {
  tone: keyof typeof ICONS;
  title?: string;
  /** Each line is a paragraph. */
  message: string;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps) {
  const colors = useColors();
  const { fill, text } = {
    info: { fill: colors.surfaceMuted, text: colors.textSecondary },
    success: colors.ratings.good,
    warning: colors.ratings.poor,
    error: colors.ratings.critical,
  }[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? (title ?? message) : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon icon={ICONS[tone]} size={18} colorValue={text} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="captionStrong" style={{ color: text }}>
            {title}
          </Text>
        )}
        <View style={styles.paragraphs}>
          {message.split('\n').map((paragraph) => (
            <Text key={paragraph} variant="caption" style={{ color: text }}>
              {paragraph}
            </Text>
          ))}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  content: { flex: 1, gap: 2 },
  paragraphs: { gap: SPACING.sm },
});
