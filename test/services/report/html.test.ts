import { html } from '../../../src/services/report/html';

test('escapes a string in text', () => {
  expect(String(html`<p>${'<b> & </style>'}</p>`)).toBe('<p>&lt;b&gt; &amp; &lt;/style&gt;</p>');
});

test('escapes quotes in an attribute', () => {
  expect(String(html`<p title="${`a"b'c`}"></p>`)).toBe('<p title="a&quot;b&#39;c"></p>');
});

test('does not escape a nested template twice', () => {
  expect(String(html`<p>${html`<b>${'&'}</b>`}</p>`)).toBe('<p><b>&amp;</b></p>');
});

test('escapes each item of an array', () => {
  expect(String(html`${['<', html`<br />`, '>']}`)).toBe('&lt;<br />&gt;');
});

test('prints nothing for undefined and false', () => {
  expect(String(html`${undefined}${false}`)).toBe('');
});

test('prints the number 0', () => {
  expect(String(html`${0}`)).toBe('0');
});
