import { expect, type Page } from '@playwright/test';

const POINT_COUNT = 70;

/** Draws a row of loops and a dot on the empty signature pad, whose name is `padName`. */
export async function drawSignature(page: Page, padName = 'Signature pad, empty'): Promise<void> {
  const pad = page.getByRole('img', { name: padName });
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad is not visible.');

  const moveTo = (x: number, y: number) =>
    page.mouse.move(box.x + x * box.width, box.y + y * box.height);
  await moveTo(0.15, 0.72);
  await page.mouse.down();
  for (let index = 1; index <= POINT_COUNT; index += 1) {
    const progress = index / POINT_COUNT;
    const angle = progress * 9 * Math.PI;
    const loopHeight = 0.05 + 0.26 * (1 - progress) ** 2;
    await moveTo(
      0.15 + 0.62 * progress + 0.05 * Math.sin(angle),
      0.72 - loopHeight * (1 - Math.cos(angle)),
    );
  }
  await page.mouse.up();
  await moveTo(0.83, 0.72);
  await page.mouse.down();
  await page.mouse.up();
  // A signed pad has another name.
  await expect(pad).toBeHidden();
}
