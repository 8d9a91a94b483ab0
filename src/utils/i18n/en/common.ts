export const common = {
  appName: 'Solalvo',
  tabs: { samples: 'Samples', calculate: 'Calculate', tables: 'Tables', settings: 'Settings' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  next: 'Next',
  retry: 'Retry',
  save: 'Save',
  loading: 'Loading',
  optional: 'Optional',
  addSample: 'Add sample',
  addValue: 'Add value',
  unitOf: 'Unit of {{name}}',
  listConjunction: '{{items}} and {{lastItem}}',
  saveError: {
    title: 'Could not save',
    message: 'Nothing you typed was lost. Free up storage on the phone and try again.',
  },
  loadError: {
    title: 'Could not load this',
    message: 'Your data has not been changed. Try again.',
  },
  failure: {
    unreadableData: {
      title: 'Could not open your data',
      message: 'Nothing was erased. Check that the phone has free storage, then try again.',
    },
    newerData: {
      title: 'Update Solalvo',
      message:
        'Your data was saved by a newer version of the app and is untouched. Update the app to open it.',
    },
    renderError: {
      title: 'Something went wrong',
      message: 'This screen could not be shown. Your saved samples and reports are safe.',
    },
  },
  sampleDeleted: {
    title: 'This sample was deleted',
    message: 'Its recommendations and reports were deleted with it.',
    action: 'Go to Samples',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  textTooLong: 'Use at most {{max}} characters. This has {{length}}.',
  valueRequired: 'Enter a value.',
  numberError: {
    notANumber: 'Use only digits and a comma or point.',
    negative: 'The value cannot be negative.',
    exponent: 'Write the number in full, without an exponent.',
    detectionLimit: 'Type a number without < or >. Below the detection limit, use 0 or the limit.',
    multipleSeparators: 'Use one decimal comma or point, with no spaces or thousands separator.',
    ambiguousGrouping:
      'This could be thousands or decimals. For thousands, remove the separator; for decimals, add a final 0.',
    notInteger: 'Use a whole number.',
    outOfRange: 'Enter a value between {{min}} and {{max}}.',
  },
} as const;
