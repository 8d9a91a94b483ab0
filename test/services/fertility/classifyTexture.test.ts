import { classifyTexture } from '../../../src/services/fertility/classifyTexture';

test.each([
  [0, 'sandy'],
  [15, 'sandy'],
  [15.1, 'medium'],
  [35, 'medium'],
  [35.1, 'clayey'],
  [60, 'clayey'],
  [60.1, 'veryClayey'],
  [100, 'veryClayey'],
])('%d percent clay is %s', (clayPct, texture) => {
  expect(classifyTexture(clayPct)).toBe(texture);
});
