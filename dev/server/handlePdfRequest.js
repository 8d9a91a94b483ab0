const { text } = require('node:stream/consumers');
const { chromium } = require('@playwright/test');

const { findChromium } = require('./findChromium');

const MAX_HTML_BYTES = 2_000_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

function isSameOrigin({ origin, host = '' }) {
  return LOOPBACK_HOST_PATTERN.test(host) && origin === `http://${host}`;
}

async function renderPdf(html, executablePath) {
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/** Answers a POST of report HTML with its A4 PDF, or with an error message as plain text. */
async function handlePdfRequest(request, response) {
  const sendError = (statusCode, message) =>
    response.writeHead(statusCode, { 'Content-Type': 'text/plain; charset=utf-8' }).end(message);

  if (!isSameOrigin(request.headers)) return sendError(403, 'Origin must be the preview itself.');
  if (Number(request.headers['content-length'] ?? Infinity) > MAX_HTML_BYTES) {
    return sendError(413, `Content-Length must be at most ${MAX_HTML_BYTES}.`);
  }
  const executablePath = findChromium();
  if (!executablePath) {
    return sendError(
      503,
      'The preview makes PDFs with Chromium and found none. Put it on PATH or set CHROMIUM_PATH, then run npm run dev again.',
    );
  }
  try {
    const pdf = await renderPdf(await text(request), executablePath);
    return response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    return sendError(500, error.message);
  }
}

module.exports = { handlePdfRequest };
