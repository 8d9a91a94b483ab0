import { html } from '../html';

/** The preview is a white page. On a phone its columns stack, so it reads without zooming. */
export const SCREEN_STYLES = html`<style>
  @media screen {
    body {
      padding: 24px;
      background: #ffffff;
    }
    .print-only {
      display: none;
    }
  }
  @media screen and (max-width: 560px) {
    body {
      padding: 18px 16px;
      font-size: 14px;
    }
    h1 {
      font-size: 1.5em;
    }
    section {
      margin-top: 1.4em;
    }
    .facts {
      column-gap: 1.6em;
    }
    .outcome {
      padding: 1em;
    }
    .figures,
    footer {
      display: flex;
      flex-direction: column;
      row-gap: 0.6em;
    }
    .figure,
    .closing {
      display: block;
    }
    .figure strong {
      font-size: 2.3em;
    }
    .verdict {
      align-self: start;
      font-size: 1.4em;
    }
    .criteria li {
      grid-template-columns: 1.3fr 1fr 26%;
      gap: 0.8em;
      max-width: none;
      font-size: 0.9em;
    }
    .fertigram {
      grid-template-columns: max-content max-content minmax(40px, 1fr) auto;
      align-items: center;
      gap: 0.5em;
    }
    .bars {
      display: contents;
    }
    .step {
      grid-template-columns: 1fr auto;
      padding: 0.6em 0;
    }
    .step-result {
      grid-area: 1 / 2;
    }
    .step-formula,
    .step-substitution,
    .step-note {
      grid-column: 1 / -1;
    }
  }
</style>`;
