import { html, type Html, type HtmlValue } from '../html';

export interface Fact {
  label: string;
  value: HtmlValue;
  note?: string;
}

/** Keeps the spaces that the user typed, which HTML would otherwise collapse. */
export function renderTypedText(text: string): Html {
  return html`<span class="typed">${text}</span>`;
}

/** Labelled values side by side, wrapping to as many lines as they need. */
export function renderFacts(facts: readonly Fact[]): Html {
  const items = facts.map(
    ({ label, value, note }) =>
      html`<div>
        <dt>${label}</dt>
        <dd><b>${value}</b> ${note && html`<small>${note}</small>`}</dd>
      </div>`,
  );
  return html`<dl class="facts">${items}</dl>`;
}
