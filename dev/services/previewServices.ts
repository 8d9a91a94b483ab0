import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSettingsStorage } from '../../src/db/createSettingsStorage';
import { MIGRATIONS } from '../../src/db/migrations';
import { NewerDataError } from '../../src/services/platform/NewerDataError';
import type { Services } from '../../src/services/platform/services';
import { svgSignatureCapture } from '../../src/services/platform/svgSignatureCapture';
import { isFaultActive } from '../previewState';
import { DatePicker } from './DatePicker';
import { openSharedRepository } from './openSharedRepository';
import { fileStorage, pdfWriter } from './pdfFiles';
import { ReportPreview } from './ReportPreview';
import { sharer } from './ShareSheet';
import { signaturePicker } from './signaturePicker';
import { addKeyValueFaults, addRepositoryFaults, throwIfFaultActive } from './simulateFaults';

export const previewServices: Services = {
  async openRepository() {
    throwIfFaultActive('unopenableDatabase');
    if (isFaultActive('newerDatabase')) {
      throw new NewerDataError('The database', MIGRATIONS.length + 1, MIGRATIONS.length);
    }
    return addRepositoryFaults(await openSharedRepository());
  },
  settingsStorage: createSettingsStorage(addKeyValueFaults(AsyncStorage)),
  fileStorage,
  pdfWriter,
  sharer,
  signaturePicker,
  signatureCapture: svgSignatureCapture,
  datePicker: { presentation: 'dialog', Picker: DatePicker },
  ReportPreview,
  getLanguageTags: () => [...navigator.languages],
  // The preview has no splash screen.
  hideSplashScreen: () => undefined,
};
