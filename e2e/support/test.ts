import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

interface Fixtures {
  app: PreviewApp;
  failOnPageError: void;
  failOnExternalRequest: void;
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provide(new PreviewApp(page)),

  failOnPageError: [
    async ({ page }, runTest) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await runTest();
      expect(pageErrors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  failOnExternalRequest: [
    async ({ context, page, baseURL }, runTest) => {
      const previewHost = new URL('/', baseURL).host;
      // data: and blob: URLs have no host.
      const isExternal = ({ host }: URL) => host !== '' && host !== previewHost;
      const requestedUrls: URL[] = [];
      context.on('request', (request) => requestedUrls.push(new URL(request.url())));
      page.on('websocket', (socket) => requestedUrls.push(new URL(socket.url())));
      await context.route(isExternal, (route) => route.abort('internetdisconnected'));
      await runTest();
      expect(requestedUrls.filter(isExternal).map(String), 'external requests').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
