import * as fc from 'fast-check';

import { calculateGypsumNeed } from '../../../src/services/gypsum/calculateGypsumNeed';
import { calculateLimingNeed } from '../../../src/services/liming/calculateLimingNeed';
import { calculateQuantity } from '../../../src/services/quantity/calculateQuantity';
import { formatSteps } from '../../../src/services/text/formatSteps';
import { getLocale } from '../../../src/utils/i18n/locale';
import {
  geometries,
  gypsumRequests,
  limingRequests,
  PROPERTY_OPTIONS,
} from '../../fixtures/calculationArbitraries';
import {
  buildLimingRequest,
  CALCITIC_LIMESTONE,
  DOLOMITIC_LIMESTONE,
} from '../../fixtures/limingRequests';

const formatLimingSteps = (methodId, overrides, language = 'en') =>
  formatSteps(
    calculateLimingNeed(buildLimingRequest(methodId, overrides)).calcSteps,
    getLocale(language),
  );

/** Evaluates printed text with JavaScript, which shares no code with the app's expression parser. */
function evaluatePrintedText(text, language) {
  const englishText =
    language === 'pt'
      ? text.replaceAll(',', '.').replaceAll(';', ',').replace(/máx/g, 'max').replace(/mín/g, 'min')
      : text;
  const source = englishText
    .replaceAll('×', '*')
    .replaceAll('−', '-')
    .replace(/√([\d.]+)/g, 'Math.sqrt($1)')
    .replaceAll('^', '**')
    .replaceAll('²', '**2')
    .replaceAll('³', '**3');
  return new Function('max', 'min', `return ${source};`)(Math.max, Math.min);
}

/** The true value and the printed operands must both round to the printed result. */
function expectReproducibleSteps(steps, language) {
  formatSteps(steps, getLocale(language)).forEach(({ substitution, result }, index) => {
    const ungroupedText = result.text.replaceAll(language === 'pt' ? '.' : ',', '');
    const printedValue = evaluatePrintedText(ungroupedText, language);
    const decimalCount = ungroupedText.split(/[.,]/)[1]?.length ?? 0;
    // Numbers are printed with at most 12 significant digits.
    const tolerance = 0.5 / 10 ** decimalCount + Math.abs(printedValue) * 2e-11;

    for (const value of [evaluatePrintedText(substitution, language), steps[index].value]) {
      expect(Math.abs(value - printedValue)).toBeLessThanOrEqual(tolerance);
    }
  });
}

describe.each(['en', 'pt'])('a calculator reproduces each step printed in %s', (language) => {
  const options = { ...PROPERTY_OPTIONS, numRuns: 300 };

  test('for liming and its quantity', () => {
    const property = fc.property(limingRequests, geometries, (request, geometry) => {
      const need = calculateLimingNeed(request);
      fc.pre(need.status === 'calculated');
      const quantity = calculateQuantity({ ...need, geometry });
      expectReproducibleSteps([...need.calcSteps, ...quantity.calcSteps], language);
    });
    fc.assert(property, options);
  });

  test('for gypsum', () => {
    const property = fc.property(gypsumRequests, (request) => {
      const need = calculateGypsumNeed(request);
      fc.pre(need.status === 'calculated');
      expectReproducibleSteps(need.calcSteps, language);
    });
    fc.assert(property, options);
  });
});

test('prints the name, formula, numbers and result of each step', () => {
  const rows = formatLimingSteps('baseSaturation', { prnt: 85 }).map(
    ({ name, formula, substitution, result }) =>
      `${name} | ${formula} | ${substitution} | ${result.text} ${result.unit}`,
  );

  expect(rows).toEqual([
    'Sum of bases | SB = Ca + Mg + K/391 | 1.8 + 0.9 + 26/391 | 2.7665 cmolc/dm³',
    'CEC at pH 7 | T = SB + (H+Al) | 2.7665 + 7.6 | 10.3665 cmolc/dm³',
    'Base saturation | V1 = 100 × SB/T | 100 × 2.7665/10.3665 | 26.69 %',
    'Need at PRNT 100 | NC = max(0, T × (V2 − V1)/100) | max(0, 10.3665 × (60 − 26.69)/100) | 3.453 t/ha',
    'Need of this limestone | QC = NC × 100/PRNT | 3.453 × 100/85 | 4.06 t/ha',
  ]);
});

test('separates arguments with a semicolon where the comma is decimal', () => {
  expect(formatLimingSteps('baseSaturation', {}, 'pt')[3].substitution).toBe(
    'máx(0; 10,3665 × (60 − 26,69)/100)',
  );
});

test('gives an operand more digits only when the result needs them', () => {
  const geometry = { mode: 'pit', lengthDm: 4, widthDm: 4, depthDm: 4, pitCount: 35_000 };
  const { calcSteps } = calculateQuantity({ needTha: 4.07, layerDepthCm: 20, geometry });

  expect(formatSteps(calcSteps, getLocale('en'))).toMatchObject([
    { result: { text: '130' } },
    { substitution: '130.24 × 35000/1000', result: { text: '4558' } },
  ]);
});

test('keeps the last digit of a result that lies halfway', () => {
  const analysis = { Ca: 1, Mg: 0, K: 0, HAl: 2 };
  const steps = formatLimingSteps('baseSaturation', { analysis, target: { requiredV: 60.5 } });

  expect(steps.at(-1).result.text).toBe('0.815');
});

test('prints a need with two decimals, as the result card does', () => {
  expect(formatLimingSteps('aluminium1989').at(-1).result.text).toBe('2.60');
});

test('puts a negative operand in parentheses', () => {
  const limestones = [DOLOMITIC_LIMESTONE, CALCITIC_LIMESTONE];
  const steps = formatLimingSteps('caMgBalance', { limestones });

  expect(steps.find(({ name }) => name === 'Limestone 1 at PRNT 100').substitution).toContain(
    '/(−660)',
  );
});

test('says which branch an algorithm took, and why', () => {
  const steps = formatLimingSteps('guarconi2007', { analysis: { Ca: 0.6, Mg: 0.2, HAl: 3.5 } });

  expect(steps.map(({ note }) => note)).toContain(
    'The smaller dose does not cover the Ca+Mg deficit of 2.7, so the Al and Ca+Mg dose is used.',
  );
});
