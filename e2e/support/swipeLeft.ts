import type { Locator } from '@playwright/test';

export async function swipeLeft(element: Locator): Promise<void> {
  const { mouse } = element.page();
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error('The element to swipe is not visible.');
  await mouse.down();
  await mouse.move(box.x + 20, box.y + box.height / 2, { steps: 10 });
  await mouse.up();
}
