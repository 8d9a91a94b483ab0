import escapeHtml from 'escape-html';

/** Markup that is safe to print. Only `html` creates it, so no string can pass for markup. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}
export type { Html };

/** `undefined` and `false` print nothing, which allows `${condition && html`…`}`. */
export type HtmlValue = Html | string | number | undefined | false | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === undefined || value === false) return '';
  if (value instanceof Html) return value.toString();
  if (typeof value === 'object') return value.map(toMarkup).join('');
  return escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + toMarkup(values[index])).join(''));
}
