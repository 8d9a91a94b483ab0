import { svgSignatureCapture } from '../../../src/services/platform/svgSignatureCapture';

afterEach(() => jest.useRealTimers());

test('adds the PNG prefix to the bare base64', async () => {
  const dataUri = await svgSignatureCapture.capturePng({
    toDataURL: (callback) => callback('AAAA'),
  });

  expect(dataUri).toBe('data:image/png;base64,AAAA');
});

test('rejects when the view returns no image', async () => {
  const capture = svgSignatureCapture.capturePng({ toDataURL: (callback) => callback('') });

  await expect(capture).rejects.toThrow('no image');
});

test('times out when the view never calls back', async () => {
  jest.useFakeTimers();
  const capture = svgSignatureCapture.capturePng({ toDataURL: () => {} });

  jest.runAllTimers();

  await expect(capture).rejects.toThrow('timed out');
});
