import type { Page } from '@playwright/test';

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Unlike in `getButton`, a string `name` may be only a part of the button's name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}
