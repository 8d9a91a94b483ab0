import { REPORT_FIELDS } from '../../../src/services/report/reportDetails';
import { LANGUAGES } from '../../../src/utils/i18n/language';
import { DRAWN_SIGNATURE } from '../../fakes/createFakeServices';
import { renderReportCase, REPORT_CASES, REPORT_DETAILS } from '../../fixtures/reportCases';

const { baseSaturation } = REPORT_CASES;

/** Returns what the reader sees, with every run of white space as one space. */
function renderText(...args: Parameters<typeof renderReportCase>): string {
  return renderReportCase(...args)
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ');
}

describe('liming', () => {
  test('states the need, the dose and the total, each with what it refers to', () => {
    expect(renderText(baseSaturation)).toContain(
      'Need for 0–20 cm, PRNT 85% 4.06 t/ha Dose, 40 × 40 × 40 cm pit 130 g per pit Total for 3,500 pits 455 kg',
    );
  });

  test('prints the stored need instead of calculating it again', () => {
    const need = { ...baseSaturation.need, needTha: 9.87 };

    expect(renderText({ ...baseSaturation, need })).toContain('9.87 t/ha');
  });

  test('warns when the area dose exceeds a limit that the need respects', () => {
    const { inputs, need, quantity } = REPORT_CASES.teixeira2020;
    const request = { ...inputs.request, target: { maxLimePerApplicationTha: 2 } };

    const text = renderText({
      ...REPORT_CASES.teixeira2020,
      inputs: { ...inputs, request },
      need: { ...need, needTha: 1.8 },
      quantity: { ...quantity, dose: 3.6 },
    });

    expect(text).toContain('The dose exceeds the 2 t/ha');
  });

  test('has no total without a count', () => {
    expect(renderText(REPORT_CASES.aluminium1999)).not.toContain('Total');
  });

  test('says that liming is not required', () => {
    expect(renderText(REPORT_CASES.limingNotRequired)).toContain('0 t/ha Liming not required');
  });

  test('gives the total of each limestone of a mix', () => {
    expect(renderText(REPORT_CASES.caMgBalance)).toContain(
      '70.48 t Limestone 1: 54.36 t Limestone 2: 16.12 t',
    );
  });

  test('gives the composition of each limestone of a mix', () => {
    expect(renderText(REPORT_CASES.caMgBalance)).toContain(
      'Limestone 1 CaO 48% · MgO 2% · PRNT 90% Limestone 2 CaO 30% · MgO 18% · PRNT 80%',
    );
  });

  test('tells an edited target from one of the crop table', () => {
    expect(renderText(REPORT_CASES.guarconi2007)).toContain(
      'Target V2 60% from the crop table Target Ca+Mg (X) 4 cmolc/dm³ set by the technician',
    );
  });

  test('credits the crop table only with the targets that came from it', () => {
    expect(renderText(REPORT_CASES.guarconi2007)).toContain('Crop targets (V2 and mt): Quadro 8.1');
  });

  test('does not cite the crop table when every target was edited', () => {
    expect(renderText(REPORT_CASES.incaper2013)).not.toContain('Quadro 8.1');
  });

  test('names the application of the 2013 method', () => {
    expect(renderText(REPORT_CASES.incaper2013)).toContain('Application On the surface');
  });

  test('prints the branch that an algorithm took', () => {
    expect(renderText(REPORT_CASES.guarconi2007)).toContain('Al and Ca+Mg gives the smaller dose.');
  });

  test('prints the warnings', () => {
    expect(renderText(REPORT_CASES.incaper2013)).toContain(
      'Warning: This dose takes base saturation to 80.0%',
    );
  });

  test('says that the method assumes 0–20 cm when the sample is from another layer', () => {
    expect(renderText(REPORT_CASES.incaper2013)).toContain('assumes a 0–20 cm analysis');
  });

  test('leaves out the advice to the technician', () => {
    expect(renderText(REPORT_CASES.incaper2013)).not.toContain('Review the target');
  });

  test.each([
    ['incaper2013', 'this method relies on a single one'],
    ['baseSaturation', 'for this method, two or more agree'],
  ] as const)('states the level of evidence of %s', (methodId, evidence) => {
    expect(renderText(REPORT_CASES[methodId])).toContain(evidence);
  });
});

describe('gypsum', () => {
  test('when indicated, lists the criteria with their measured values', () => {
    expect(renderText(REPORT_CASES.sousaLobato2004)).toMatch(
      /4\.35 t\/ha Gypsum indicated .+ Ca &lt; 0\.5 cmolc\/dm³ 0\.30 cmolc\/dm³ Indicates gypsum/,
    );
  });

  test('when not indicated, says that it is not required and why', () => {
    expect(renderText(REPORT_CASES.gypsumNotRequired)).toMatch(
      /0 t\/ha Gypsum not required .+ Ca ≤ 0\.4 cmolc\/dm³ 2\.40 cmolc\/dm³ Does not indicate/,
    );
  });

  test('without subsoil values, is an estimate that is conditional on the criteria', () => {
    expect(renderText(REPORT_CASES.alvarez1999)).toMatch(
      /Gypsum estimate .+ Estimate from the 0–20 cm layer .+ Apply this dose only if .+ Ca ≤ 0\.4/,
    );
  });

  test('an estimate of 0 is neither "required" nor "not required"', () => {
    expect(renderText(REPORT_CASES.vitti2008)).not.toContain('required');
  });

  test('prints the crop cycle of the 2004 method', () => {
    expect(renderText(REPORT_CASES.sousaLobato2004)).toContain('Crop cycle Perennial');
  });

  test('prints the subsoil analysis', () => {
    expect(renderText(REPORT_CASES.caires2018)).toContain(
      'Subsoil, 20–40 cm K 14 mg/dm³ Ca 0.3 cmolc/dm³',
    );
  });
});

describe('the analysis', () => {
  test('names the pH method and the P extractor beside value and class', () => {
    expect(renderText(baseSaturation)).toContain(
      'pH in water 5.3 Low P Mehlich-1 2.8 mg/dm³ Very low',
    );
  });

  test('gives the indices, clay and remaining P in the units of the lab sheet', () => {
    expect(renderText(REPORT_CASES.aluminium1999)).toContain(
      'SB 27.66 mmolc/dm³ t 33.66 mmolc/dm³ CEC (T) 103.66 mmolc/dm³ Clay 550 g/kg P-rem 18 mg/L',
    );
  });

  test('says "no data" for a missing value', () => {
    expect(renderText(REPORT_CASES.aluminium1989)).toContain('H+Al – no data');
  });
});

describe('user text', () => {
  const TYPED_TEXT = `</title></style><script>"'{{date}}$t(common.save)`;
  const ESCAPED_TEXT =
    '&lt;/title&gt;&lt;/style&gt;&lt;script&gt;&quot;&#39;{{date}}$t(common.save)';

  test.each(REPORT_FIELDS)('%s prints as typed', (field) => {
    const details = { ...REPORT_DETAILS, [field]: TYPED_TEXT };

    const html = renderReportCase(baseSaturation, { details });

    expect(html).toContain(ESCAPED_TEXT);
    expect(html).not.toContain('<script');
  });

  test('the location prints as typed', () => {
    const sample = { ...baseSaturation.inputs.sample, location: TYPED_TEXT };
    const inputs = { ...baseSaturation.inputs, sample };

    expect(renderReportCase({ ...baseSaturation, inputs })).toContain(ESCAPED_TEXT);
  });

  test('a signature URI cannot leave its attribute', () => {
    const html = renderReportCase(baseSaturation, { signatureDataUri: 'data:," onerror="x' });

    expect(html).toContain('src="data:,&quot; onerror=&quot;x"');
  });
});

test('prints a fractional exponent as a superscript', () => {
  expect(renderReportCase(REPORT_CASES.teixeira2020, { language: 'pt' })).toContain(
    '× 39)<span class="caret">^</span><sup>0,9225</sup>',
  );
});

test('announces the second page of a long calculation', () => {
  expect(renderText(REPORT_CASES.guarconi2007)).toContain('signature on the next page');
});

test('announces no second page for a short calculation', () => {
  expect(renderText(baseSaturation)).not.toContain('next page');
});

test('embeds the signature', () => {
  expect(renderReportCase(baseSaturation, { signatureDataUri: DRAWN_SIGNATURE })).toContain(
    `src="${DRAWN_SIGNATURE}"`,
  );
});

test('leaves a blank line without a signature', () => {
  expect(renderReportCase(baseSaturation)).toContain('<div class="signature-line"></div>');
});

test('follows the language in text, numbers and dates', () => {
  expect(renderText(baseSaturation, { language: 'pt' })).toMatch(
    /Recomendação de calagem Emitida em 10 de janeiro de 2027 .+ 4,06 t\/ha/,
  );
});

test.each(LANGUAGES)('no report in %s has a missing value or translation', (language) => {
  for (const recommendation of Object.values(REPORT_CASES)) {
    expect(renderText(recommendation, { language })).not.toMatch(/undefined|NaN|\{\{|report\.\w/);
  }
});
