import { buildStrokePath } from '../../../src/components/signature/buildStrokePath';

test('a single point becomes a short line, which round caps draw as a dot', () => {
  expect(buildStrokePath([{ x: 10, y: 20 }])).toBe('M10.0 20.0L10.1 20.0');
});

test('a corner becomes a curve between the midpoints of its two sides', () => {
  const path = buildStrokePath([
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 10 },
  ]);

  expect(path).toContain('5.0 0.0Q10.0 0.0 10.0 5.0');
});

test('a stroke ends where the finger was lifted', () => {
  const path = buildStrokePath([
    { x: 0, y: 0 },
    { x: 30, y: 40 },
  ]);

  expect(path).toMatch(/L30\.1 40\.0$/);
});
