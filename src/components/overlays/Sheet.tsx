import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../utils/i18n/useLocale';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { COLUMN_STYLE, PAGE_MARGIN, RADII, SPACING } from '../theme/metrics';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 200;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. It does not avoid the keyboard. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  // Reanimated skips the animation when the phone's reduce-motion setting is on.
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);

  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.overlay, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
        <View style={styles.header}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} style={styles.body} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: RADII.resultCard,
    borderTopRightRadius: RADII.resultCard,
    // In the dark theme the scrim alone does not show where the sheet begins.
    borderTopWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: PAGE_MARGIN,
  },
  title: { flex: 1 },
  body: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
}));
