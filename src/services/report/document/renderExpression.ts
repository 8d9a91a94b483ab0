import { html, type Html } from '../html';

const EXPONENT_PATTERN = /\^(\d+(?:[.,]\d+)?)/;

/**
 * Raises each exponent of a formatted expression. The caret stays in the text, invisible, so that
 * `55^1.5` is not copied or read aloud as 551.5.
 */
export function renderExpression(text: string): Html {
  // `split` returns the captured exponents at the odd indices.
  const parts = text
    .split(EXPONENT_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? part : html`<span class="caret">^</span><sup>${part}</sup>`,
    );
  return html`${parts}`;
}
