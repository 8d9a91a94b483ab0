import { createElement } from 'react';

import { createSettingsStorage } from '../../src/db/createSettingsStorage';
import type { Services } from '../../src/services/platform/services';
import type { SignaturePickResult } from '../../src/services/platform/signature';
import type { DatePickerProps, ReportPreviewProps } from '../../src/services/platform/views';
import { createFakeFileServices } from './createFakeFileServices';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createMemoryRepository } from './createMemoryRepository';

/** Two different PNG images of 1 × 1 pixel. */
export const DRAWN_SIGNATURE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNk+A8AAQUBAScY42YAAAAASUVORK5CYII=';
export const PICKED_SIGNATURE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'select', date)` or `'cancel'`. */
function FakeDatePicker(props: DatePickerProps) {
  return createElement('DatePicker', { testID: 'date-picker', ...props });
}

/** Its `html` prop is what the user would see. */
function FakeReportPreview(props: ReportPreviewProps) {
  return createElement('ReportPreview', { testID: 'report-preview', ...props });
}

/**
 * Returns in-memory services on which every call succeeds. Each platform call is a Jest mock
 * function, so it records its arguments and can be given another outcome:
 *
 *     services.pdfWriter.writePdf.mockRejectedValueOnce(new Error('Conversion failed.'));
 *     services.pdfWriter.writePdf.mockReturnValueOnce(new Promise(() => {}));
 *     services.signaturePicker.pickImage.mockResolvedValueOnce({ status: 'permissionDenied' });
 *     services.keyValueStore.setItem.mockRejectedValue(new Error('Disk full.'));
 *     jest.spyOn(services.repository, 'saveSample').mockRejectedValue(new Error('Disk full.'));
 */
export function createFakeServices({ languageTags = ['en-GB'] } = {}) {
  const repository = createMemoryRepository();
  const keyValueStore = createMemoryKeyValueStore();
  const { files, ...fileServices } = createFakeFileServices();
  const datePicker: Services['datePicker'] = { presentation: 'dialog', Picker: FakeDatePicker };
  const services = {
    ...fileServices,
    openRepository: jest.fn(async () => repository),
    settingsStorage: createSettingsStorage(keyValueStore),
    signaturePicker: {
      pickImage: jest.fn(async (): Promise<SignaturePickResult> => ({
        status: 'picked',
        dataUri: PICKED_SIGNATURE,
      })),
    },
    signatureCapture: { capturePng: jest.fn(async () => DRAWN_SIGNATURE) },
    datePicker,
    ReportPreview: FakeReportPreview,
    getLanguageTags: jest.fn(() => languageTags),
    hideSplashScreen: jest.fn(),
  } satisfies Services;
  return { ...services, repository, keyValueStore, files };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
