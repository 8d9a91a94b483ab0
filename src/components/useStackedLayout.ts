import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** An item on a row's first line is offset by the row's border at most. */
const MAX_FIRST_LINE_Y = 4;

/**
 * Detects that the items of a `flexWrap` row do not fit on one line, so that the caller can stack
 * them evenly. Pass `onItemLayout` to each item. `isStacked` stays true until unmount, because a
 * stacked layout no longer shows whether the row would fit.
 */
export function useStackedLayout() {
  const [isStacked, setIsStacked] = useState(false);

  function onItemLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.y > MAX_FIRST_LINE_Y) setIsStacked(true);
  }

  return { isStacked, onItemLayout };
}
