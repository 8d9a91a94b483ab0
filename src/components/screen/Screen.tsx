import { use, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { COLUMN_STYLE, PAGE_CONTENT_STYLE, PAGE_MARGIN, SPACING } from '../theme/metrics';
import { KeyboardBar } from './KeyboardBar';
import { TabBarHeightContext } from './tabBarHeight';

/** Leaves room for the error under a focused field. */
const FOCUSED_FIELD_CLEARANCE = 48;

interface ScreenProps {
  /** A `ScreenHeader` or `TabHeader`. It is fixed, and covers the top inset. */
  header: ReactNode;
  /** Full-width content that scrolls with the page, above it. */
  hero?: ReactNode;
  /** Live results on a dark strip above the footer, in view while the user types. */
  summary?: ReactNode;
  /** The primary action, fixed above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Set it to false when the content is a list, and give the list `LIST_CONTENT_STYLE`. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Owns a screen's insets, scrolling and keyboard avoidance. */
export function Screen({
  header,
  hero,
  summary,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  const [stickyAreaHeight, setStickyAreaHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={stickyAreaHeight + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.scrollContent}
        >
          {hero}
          <View style={PAGE_CONTENT_STYLE}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <KeyboardStickyView
        offset={{ opened: tabBarHeight ?? bottomInset }}
        onLayout={(event) => setStickyAreaHeight(event.nativeEvent.layout.height)}
      >
        {summary ? (
          <View style={styles.summary}>
            <View style={styles.summaryContent}>{summary}</View>
          </View>
        ) : null}
        {footer ? (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        ) : null}
        {Platform.OS === 'ios' && <KeyboardBar />}
      </KeyboardStickyView>
      <View style={[{ height: bottomInset }, footer ? styles.footerInset : null]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  summary: { backgroundColor: colors.surfaceInverse },
  summaryContent: { ...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: {
    ...COLUMN_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
  },
  footerInset: { backgroundColor: colors.surface },
}));
