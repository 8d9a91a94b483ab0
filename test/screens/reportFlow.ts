import { screen } from '@testing-library/react-native';

import type { Recommendation } from '../../src/services/records/recommendation';
import type { Report } from '../../src/services/records/report';
import type { Sample } from '../../src/services/records/sample';
import { DEFAULT_SETTINGS, type Settings } from '../../src/services/records/settings';
import { createFakeServices } from '../fakes/createFakeServices';
import { REPORT_CASES } from '../fixtures/reportCases';
import { pressButton, renderApp } from '../renderApp';

interface StoredData {
  recommendation?: Recommendation;
  /** The sample as it is now. */
  sample?: Sample;
  reports?: Report[];
  settings?: Partial<Settings>;
}

/** The day on which every fixture recommendation was made. */
export const HISTORY_ROW_NAME = /9 Jan 2027/;

/** Starts the app on one sample with one recommendation, and opens that sample. */
export async function openSample({
  recommendation = REPORT_CASES.baseSaturation,
  sample = recommendation.inputs.sample,
  reports = [],
  settings,
}: StoredData = {}) {
  const services = createFakeServices();
  await services.settingsStorage.settings.write({ ...DEFAULT_SETTINGS, ...settings });
  await renderApp({ services, samples: [sample], recommendations: [recommendation], reports });
  await pressButton(/Talhão 4/);
  await screen.findByRole('button', { name: HISTORY_ROW_NAME });
  return services;
}

export async function openRecommendation(data?: StoredData) {
  const services = await openSample(data);
  await pressButton(HISTORY_ROW_NAME);
  await screen.findByRole('button', { name: 'New report' });
  return services;
}

export async function openReportForm(data?: StoredData) {
  const services = await openRecommendation(data);
  await pressButton('New report');
  await screen.findByRole('button', { name: 'Generate PDF' });
  return services;
}

/** Presses "Generate PDF" and returns the HTML of the preview that opens. */
export async function generateReport(): Promise<string> {
  await pressButton('Generate PDF');
  return (await screen.findByTestId('report-preview')).props.html;
}
