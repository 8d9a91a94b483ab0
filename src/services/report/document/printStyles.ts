import { html } from '../html';

/** Fills the pages. The heights leave room for WebKit, whose page is about 252 mm tall. */
export const PRINT_STYLES = html`<style>
  @media print {
    /* Takes a short report's signature to the foot. WebKit splits a flex column badly across pages. */
    main::before {
      content: '';
      float: left;
      height: 184mm;
    }
    .closing {
      clear: left;
    }

    .two-pages .calculation {
      break-before: page;
      page-break-before: always;
    }
    .two-pages section {
      margin-top: 1.6em;
    }
    /* The fertigram, in one column, takes the height that the rest of the first page leaves. */
    .two-pages .findings {
      display: flex;
      flex-direction: column;
      min-height: 220mm;
    }
    .two-pages .analysis {
      display: grid;
      flex-grow: 1;
      grid-template-rows: auto 1fr auto;
      max-height: 145mm;
      font-size: 1.1em;
    }
    .two-pages .fertigram {
      grid-template-columns: max-content max-content 1fr max-content;
      align-items: center;
    }
    .two-pages .bars {
      display: contents;
    }
    .two-pages .step {
      padding: 0.5em 0;
    }
  }
</style>`;
