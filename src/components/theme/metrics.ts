export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { input: 12, button: 16, card: 18, resultCard: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const PAGE_MARGIN = SPACING.lg;

/** Centres content in a readable column on a tablet. */
export const COLUMN_STYLE = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/**
 * The content container of a virtualized list. It has no `gap`: the list estimates offsets from
 * its cells' heights, and with a `gap` it mounts too many rows and then unmounts them.
 */
export const LIST_CONTENT_STYLE = {
  ...COLUMN_STYLE,
  flexGrow: 1,
  paddingHorizontal: PAGE_MARGIN,
  paddingTop: SPACING.md,
  paddingBottom: SPACING.xl,
} as const;

/** The content container of a screen's scroll view. */
export const PAGE_CONTENT_STYLE = { ...LIST_CONTENT_STYLE, gap: SPACING.md } as const;

/** A long list renders the visible screenful, one above it and one below. */
export const LIST_WINDOW_SIZE = 3;
