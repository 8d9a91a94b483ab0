import packageJson from '../../package.json';
import licences from '../../src/screens/licences/licences.json';

test('licences.json lists every dependency; `npm run licences` updates it', () => {
  const names = licences.map(({ name }) => name);
  expect(Object.keys(packageJson.dependencies).filter((name) => !names.includes(name))).toEqual([]);
});
