import { test, type Locator, type Page } from '@playwright/test';

import type { SeedData } from '../../dev/controls/previewApi';
import type { Fault } from '../../dev/faults';

export interface OpenOptions extends SeedData {
  faults?: Fault[];
}

/** Controls what lies outside the app: its stored data, its faults and the system's dialogs. */
export class PreviewApp {
  readonly shareSheet: Locator;

  constructor(private readonly page: Page) {
    this.shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  }

  /** Starts the app on the given stored data, or as a fresh install. */
  async open({ faults = [], ...data }: OpenOptions = {}): Promise<void> {
    await this.page.goto('/');
    await this.page.evaluate((seed) => window.previewApi.seedData(seed), data);
    await this.setFaults(faults);
    await this.restart();
  }

  /** Starts the app again without reloading the page, so the faults stay. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => window.previewApi.restartApp());
  }

  /** Replaces the active faults. A page reload clears them. */
  async setFaults(faults: Fault[]): Promise<void> {
    await this.page.evaluate((activeFaults) => window.previewApi.setFaults(activeFaults), faults);
  }

  /** Takes the PDF from the share sheet, which the app must have been asked to open. */
  async downloadSharedPdf(): Promise<{ fileName: string; path: string }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      this.shareSheet.getByRole('link', { name: 'Download PDF' }).click({ timeout: 60_000 }),
    ]);
    const fileName = download.suggestedFilename();
    const path = test.info().outputPath(fileName);
    await download.saveAs(path);
    return { fileName, path };
  }

  async cancelShare(): Promise<void> {
    await this.shareSheet.getByRole('button', { name: 'Cancel' }).click();
  }

  /** Returns the paths of the app's files, such as `reports/<id>.pdf`. */
  listFiles(): Promise<string[]> {
    return this.page.evaluate(() => window.previewApi.listFiles());
  }
}
