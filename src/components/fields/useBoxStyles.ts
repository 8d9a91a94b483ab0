import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';

/** The outline that text inputs and select buttons share. */
export const useBoxStyles = createStyles((colors) => ({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    // With a colour, the outline thickens the border without moving the content.
    outlineColor: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary },
  invalid: { borderColor: colors.ratings.critical.bar, outlineColor: colors.ratings.critical.bar },
}));
