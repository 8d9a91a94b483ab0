import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';

import { useStackedLayout } from '../../src/components/useStackedLayout';

function getIsStackedAfterLayouts(itemYOffsets: number[]): boolean {
  const { result } = renderHook(useStackedLayout);
  for (const y of itemYOffsets) {
    const event = { nativeEvent: { layout: { x: 0, y, width: 100, height: 48 } } };
    act(() => result.current.onItemLayout(event as LayoutChangeEvent));
  }
  return result.current.isStacked;
}

test('keeps the row when its items are offset only by a border', () => {
  expect(getIsStackedAfterLayouts([2, 2, 2])).toBe(false);
});

test('stacks when an item wraps to a second line', () => {
  expect(getIsStackedAfterLayouts([0, 0, 48])).toBe(true);
});

test('stays stacked when the first item reports its new layout', () => {
  expect(getIsStackedAfterLayouts([0, 48, 0])).toBe(true);
});
