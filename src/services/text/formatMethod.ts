import type { Locale } from '../../utils/i18n/locale';
import type { Evidence } from '../calculation/evidence';
import type { Criterion } from '../gypsum/criterion';
import type { GypsumMethodId } from '../gypsum/gypsumRequest';
import { GYPSUM_METHOD_DEFS } from '../gypsum/methodDefs';
import { GYPSUM_METHODS } from '../gypsum/methods/gypsumMethods';
import type { LimingMethodId } from '../liming/limingRequest';
import type { LimingParameter } from '../liming/limingResult';
import { LIMING_METHOD_DEFS, type RequiredField } from '../liming/methodDefs';
import { LIMING_METHODS } from '../liming/methods/limingMethods';
import { formatCriterion } from './formatCriterion';
import { formatFormula } from './formatExpression';

export type MethodId = LimingMethodId | GypsumMethodId;

interface MethodInfo {
  name: string;
  /** How the method works and what its symbols mean. */
  summary: string;
  formulas: string[];
  /** Gypsum only: it is indicated when any of these holds at 20–40 cm. */
  criteria: string[];
  source: string;
  /** Where the method applies. */
  scope: string;
  /** How far its coefficients were verified. */
  evidence: string;
}

interface MethodDef {
  year?: number;
  source?: string;
  evidence: Evidence;
  requiredFields: RequiredField[];
  criteria?: Criterion[];
}

const METHODS = { ...LIMING_METHODS, ...GYPSUM_METHODS };
const METHOD_DEFS: Record<MethodId, MethodDef> = { ...LIMING_METHOD_DEFS, ...GYPSUM_METHOD_DEFS };

/** `Al and Ca+Mg, 1999` */
export function formatMethodName(methodId: MethodId, { t }: Locale): string {
  return t(`methods.${methodId}.name`, { year: String(METHOD_DEFS[methodId].year) });
}

export function formatMethodSource(methodId: MethodId, { t }: Locale): string {
  return METHOD_DEFS[methodId].source ?? t('methods.stoichiometry');
}

/** The report's sentence on how far the method's coefficients were verified. */
export function formatEvidenceLevel(methodId: MethodId, { t }: Locale): string {
  return t(`report.source.evidence.${METHOD_DEFS[methodId].evidence}`);
}

/** Names a required or missing input inside a sentence or list: `H+Al`, `clay`, `V2`. */
export function formatInputName(field: RequiredField | LimingParameter, { t }: Locale): string {
  return t(`methods.input.${field}`);
}

/** `Al, Ca, Mg, K, clay or P-rem` */
export function formatRequiredInputs(methodId: MethodId, locale: Locale): string {
  const fields: (RequiredField | LimingParameter)[] = [...METHOD_DEFS[methodId].requiredFields];
  if (methodId === 'caMgBalance') fields.push('limestones');
  return fields.map((field) => formatInputName(field, locale)).join(', ');
}

export function formatMethodInfo(methodId: MethodId, locale: Locale): MethodInfo {
  const { t } = locale;
  const { criteria = [], source } = METHOD_DEFS[methodId];
  const evidence = t(`methods.${methodId}.evidence`);
  return {
    name: formatMethodName(methodId, locale),
    summary: t(`methods.${methodId}.summary`),
    formulas: METHODS[methodId].formulas.map((formula) => formatFormula(formula, locale)),
    criteria: criteria.map((criterion) => formatCriterion(criterion, locale).condition),
    source: formatMethodSource(methodId, locale),
    scope: t(`methods.${methodId}.scope`),
    evidence: source ? `${evidence} ${t('methods.transcriptionNotice')}` : evidence,
  };
}
