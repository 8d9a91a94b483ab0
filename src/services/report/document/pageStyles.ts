import { PAGE_MARGIN_MM } from '../../platform/files';
import { html } from '../html';

/**
 * Chromium lays the page out 688 px wide and WebKit about 644 px, so widths are relative. Neither
 * prints backgrounds by default, so rules are borders or SVG.
 */
export const PAGE_STYLES = html`<style>
  @page {
    size: A4;
    margin: ${PAGE_MARGIN_MM}mm;
  }
  :root {
    --ink: #211812;
    --muted: #5f544b;
    --rule: #d9d2c6;
    color-scheme: only light;
    -webkit-text-size-adjust: 100%;
  }
  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    padding: 0;
  }
  body {
    color: var(--ink);
    font:
      11.5px/1.3 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 2.1em;
    line-height: 1.15;
    letter-spacing: -0.01em;
  }
  h2 {
    margin-bottom: 0.35em;
    font-size: 1.3em;
  }
  h3 {
    margin-top: 0.6em;
    font-size: 1em;
  }
  b {
    font-weight: 600;
  }
  svg {
    display: block;
  }
  section {
    margin-top: 1em;
  }
  small,
  dt,
  .fine-print {
    color: var(--muted);
    font-size: 0.85em;
  }
  .muted {
    color: var(--muted);
  }
  .typed {
    white-space: pre-wrap;
  }
  .unbroken {
    break-inside: avoid;
    page-break-inside: avoid;
  }

  header {
    display: flex;
    align-items: center;
    gap: 1.1em;
    margin-bottom: 1em;
  }
  .logo {
    flex: none;
    width: 46px;
    height: 46px;
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5em 1.2em;
  }
  .facts small {
    display: block;
  }
  .identification .facts > div,
  .parameters .facts > div {
    flex-grow: 1;
  }
  .identification dd {
    font-size: 1.15em;
  }

  .outcome {
    padding: 0.85em 1.4em;
    border: 1.5px solid var(--ink);
    border-radius: 12px;
  }
  .figures {
    display: grid;
    grid: auto auto / auto-flow minmax(min-content, 1fr);
    column-gap: 1.4em;
  }
  .figure {
    display: contents;
    overflow-wrap: normal;
  }
  .figure strong {
    font-size: 2.7em;
    line-height: 1.2;
    letter-spacing: -0.02em;
  }
  .verdict {
    grid-area: span 2 / span 2;
    align-self: center;
    font-size: 1.8em;
    font-weight: 700;
  }
  .explanation {
    margin-top: 0.6em;
    padding-top: 0.7em;
    border-top: 1px solid var(--rule);
  }
  .criteria {
    margin-top: 0.6em;
  }
  .criteria li {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 1.4em;
    max-width: 80%;
    margin-top: 0.3em;
  }
  .met {
    font-weight: 600;
  }
  .warning {
    margin-top: 0.6em;
    padding-left: 0.8em;
    border-left: 3px solid #dd6b1c;
  }

  .fertigram {
    display: grid;
    grid-template-columns: auto auto;
    column-gap: 1.6em;
  }
  .bars {
    display: grid;
    grid-template-columns: auto max-content 9em auto;
    align-items: center;
    gap: 0.35em 0.8em;
    font-size: 0.95em;
  }
  .bar-value {
    text-align: right;
  }
  .empty-track {
    height: 8px;
    border: 1px dashed var(--muted);
    border-radius: 4px;
  }
  .analysis .facts {
    column-gap: 1.8em;
    margin-top: 0.7em;
    font-size: 0.95em;
  }
  .analysis .facts > div {
    display: flex;
    gap: 0.4em;
  }
  .analysis dt {
    font-size: 1em;
  }

  .introduction {
    margin-bottom: 0.6em;
  }
  .step {
    display: grid;
    grid-template-columns: 21% 1.1fr 1fr 15.5%;
    align-items: baseline;
    column-gap: 0.7em;
    padding: 0.3em 0;
    border-top: 1px solid var(--rule);
    font-size: 0.95em;
  }
  .step-formula {
    padding-right: 1.2em;
    font-size: 0.9em;
  }
  sup {
    font-size: 0.85em;
    line-height: 0;
    vertical-align: 0.4em;
  }
  /* A PDF omits text that is fully transparent. */
  .caret {
    margin-right: -0.3em;
    color: rgba(0, 0, 0, 0.01);
  }
  .step-result {
    text-align: right;
  }
  .step-note {
    grid-column: 2 / -1;
    margin-top: 0.15em;
    font-style: italic;
  }

  .closing {
    display: grid;
    grid-template-columns: 1fr 70mm;
    align-items: start;
    column-gap: 1.6em;
  }
  .signature {
    text-align: center;
  }
  .signature b {
    font-size: 1.15em;
  }
  .signature-line {
    display: flex;
    align-items: flex-end;
    justify-content: center;
    width: 70mm;
    max-width: 100%;
    height: 17mm;
    margin: 0 auto 0.4em;
    border-bottom: 1px solid var(--ink);
  }
  .signature img {
    max-width: 100%;
    max-height: 16.5mm;
    object-fit: contain;
  }
  footer {
    display: flex;
    grid-column: 1 / -1;
    justify-content: space-between;
    gap: 0.3em 3em;
    margin-top: 0.8em;
    padding-top: 0.6em;
    border-top: 1px solid var(--rule);
  }
  footer p:first-child {
    flex: none;
  }
</style>`;
