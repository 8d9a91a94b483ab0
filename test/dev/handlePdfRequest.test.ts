import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { handlePdfRequest } from '../../dev/server/handlePdfRequest';

const server = createServer(handlePdfRequest);
let serverOrigin: string;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverOrigin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  jest.replaceProperty(process, 'env', { ...process.env, CHROMIUM_PATH: 'no-such-file' });
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

function postHtml(body: string, origin = serverOrigin) {
  return fetch(serverOrigin, { method: 'POST', headers: { origin }, body });
}

test('refuses a request from another origin', async () => {
  expect((await postHtml('<p>Report</p>', 'null')).status).toBe(403);
});

test('refuses HTML over the size limit', async () => {
  expect((await postHtml('x'.repeat(2_000_001))).status).toBe(413);
});

test('says how to provide Chromium when there is none', async () => {
  expect(await (await postHtml('<p>Report</p>')).text()).toContain('set CHROMIUM_PATH');
});
