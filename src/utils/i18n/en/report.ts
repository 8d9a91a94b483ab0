export const report = {
  kind: { liming: 'Liming', gypsum: 'Gypsum' },
  signature: {
    label: 'Signature',
    prompt: 'Sign here with your finger',
    emptyPad: 'Signature pad, empty',
    drawn: 'Signature pad, signed',
    image: 'Signature image',
    chooseImage: 'Choose image',
    undo: 'Undo last stroke',
    clearDrawing: 'Clear signature',
    clearImage: 'Clear',
    permissionDenied:
      'Solalvo has no access to your photos. Draw the signature, or allow access in the phone’s settings.',
    tooLarge:
      'This image is over {{maxKb}} kB. Crop it closer to the signature, or draw the signature.',
    unreadable: 'This image could not be read. Choose another one, or draw the signature.',
  },
  form: {
    required: {
      customerName: 'Enter the customer’s name.',
      technicianName: 'Enter the technician’s name.',
    },
  },
} as const;
