import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DRAWN_SIGNATURE, PICKED_SIGNATURE } from '../fakes/createFakeServices';
import { pressButton } from '../renderApp';
import { generateReport, openReportForm } from './reportFlow';

const settings = { technicianName: 'Tech B' };
const EMPTY_PAD = 'Signature pad, empty';
const SIGNED_PAD = 'Signature pad, signed';

function drawStroke(): void {
  act(() =>
    fireGestureHandler(getByGestureTestId('signature-stroke'), [
      { state: State.BEGAN, x: 10, y: 10 },
      { state: State.ACTIVE, x: 20, y: 30 },
      { state: State.ACTIVE, x: 60, y: 20 },
      { state: State.END, x: 60, y: 20 },
    ]),
  );
}

test('a drawing signs the report', async () => {
  await openReportForm({ settings });

  drawStroke();

  expect(await generateReport()).toContain(DRAWN_SIGNATURE);
});

test('undo removes one stroke at a time', async () => {
  await openReportForm({ settings });
  drawStroke();
  drawStroke();

  await pressButton('Undo last stroke');
  expect(screen.getByLabelText(SIGNED_PAD)).toBeOnTheScreen();

  await pressButton('Undo last stroke');
  expect(screen.getByLabelText(EMPTY_PAD)).toBeOnTheScreen();
});

test('a cleared drawing leaves the report unsigned', async () => {
  await openReportForm({ settings });
  drawStroke();
  drawStroke();

  await pressButton('Clear signature');

  expect(await generateReport()).not.toContain('<img');
});

test('a picked image replaces a drawing', async () => {
  await openReportForm({ settings });
  drawStroke();

  await pressButton('Choose image');

  expect(await generateReport()).toContain(PICKED_SIGNATURE);
});

test('the saved signature can be cleared and drawn again', async () => {
  await openReportForm({ settings: { ...settings, signatureDataUri: PICKED_SIGNATURE } });

  await pressButton('Clear');
  drawStroke();

  expect(await generateReport()).toContain(DRAWN_SIGNATURE);
});

test('a denied photo permission is explained and leaves the pad available', async () => {
  const { signaturePicker } = await openReportForm({ settings });
  signaturePicker.pickImage.mockResolvedValueOnce({ status: 'permissionDenied' });

  await pressButton('Choose image');

  expect(screen.getByText(/no access to your photos/)).toBeOnTheScreen();
  expect(screen.getByLabelText(EMPTY_PAD)).toBeOnTheScreen();
});

test('a cancelled pick says nothing and keeps the drawing', async () => {
  const { signaturePicker } = await openReportForm({ settings });
  signaturePicker.pickImage.mockResolvedValueOnce({ status: 'cancelled' });
  drawStroke();

  await pressButton('Choose image');

  expect(screen.queryByText(/draw the signature/i)).toBeNull();
  expect(screen.getByLabelText(SIGNED_PAD)).toBeOnTheScreen();
});

test('an image over the size limit is refused with that limit', async () => {
  const { signaturePicker } = await openReportForm({ settings });
  const dataUri = `data:image/png;base64,${'A'.repeat(700_000)}`;
  signaturePicker.pickImage.mockResolvedValueOnce({ status: 'picked', dataUri });

  await pressButton('Choose image');

  expect(screen.getByText(/over 500 kB/)).toBeOnTheScreen();
});

test('a failed capture shows an error and keeps the drawing', async () => {
  const { signatureCapture } = await openReportForm({ settings });
  signatureCapture.capturePng.mockRejectedValueOnce(new Error('Capture timed out.'));
  drawStroke();

  await pressButton('Generate PDF');

  expect(await screen.findByText('Could not generate the PDF')).toBeOnTheScreen();
  expect(screen.getByLabelText(SIGNED_PAD)).toBeOnTheScreen();
});

test('leaving a form with only a drawing asks first', async () => {
  await openReportForm({ settings });
  drawStroke();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
