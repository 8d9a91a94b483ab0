import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import * as fileSystem from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import ImagePicker from 'react-native-image-crop-picker';
import Share from 'react-native-share';
import { WebView } from 'react-native-webview';

import type { Services } from '../platform/services';
import { svgSignatureCapture } from '../platform/svgSignatureCapture';
import { createDialogDatePicker } from './createDialogDatePicker';
import { createFileStorage } from './createFileStorage';
import { createInlineDatePicker } from './createInlineDatePicker';
import { createPdfWriter } from './createPdfWriter';
import { createReportPreview } from './createReportPreview';
import { createSharer } from './createSharer';
import { createSignaturePicker } from './createSignaturePicker';
import { createBackupExcludedDirectory } from './fileSystem';
import { getTemporaryImageDirectories } from './getTemporaryImageDirectories';
import { resizeImage } from './resizeImage';

/** Connects the adapters to the native libraries, which throw on import outside a phone. */
export function createNativeServices({
  openRepository,
  settingsStorage,
}: Pick<Services, 'openRepository' | 'settingsStorage'>): Services {
  return {
    async openRepository() {
      await createBackupExcludedDirectory(fileSystem, defaultDatabaseDirectory);
      return openRepository();
    },
    settingsStorage,
    fileStorage: createFileStorage(fileSystem),
    pdfWriter: createPdfWriter(generatePDF, fileSystem),
    sharer: createSharer((options) => Share.open(options), fileSystem),
    signaturePicker: createSignaturePicker({
      openPicker: (options) => ImagePicker.openPicker(options),
      resizeImage,
      fileSystem,
      temporaryDirectories: getTemporaryImageDirectories(fileSystem),
    }),
    signatureCapture: svgSignatureCapture,
    datePicker:
      Platform.OS === 'android'
        ? createDialogDatePicker(DateTimePickerAndroid)
        : createInlineDatePicker(DateTimePicker),
    ReportPreview: createReportPreview(WebView),
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    hideSplashScreen,
  };
}
