import type { ComponentType } from 'react';

import type { FileStorage, PdfWriter, Sharer } from './files';
import type { Repository } from './repository';
import type { SettingsStorage } from './settingsStorage';
import type { SignatureCapture, SignaturePicker } from './signature';
import type { DatePickerProps, ReportPreviewProps } from './views';

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export interface Services {
  /** Opens and migrates the database. Can be called again after it rejects. */
  openRepository(): Promise<Repository>;
  settingsStorage: SettingsStorage;
  fileStorage: FileStorage;
  pdfWriter: PdfWriter;
  sharer: Sharer;
  signaturePicker: SignaturePicker;
  signatureCapture: SignatureCapture;
  datePicker: {
    /** An `inline` picker is a view that the app puts in a sheet. A `dialog` presents itself. */
    presentation: 'inline' | 'dialog';
    Picker: ComponentType<DatePickerProps>;
  };
  ReportPreview: ComponentType<ReportPreviewProps>;
  /** The phone's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  hideSplashScreen(): void;
}
