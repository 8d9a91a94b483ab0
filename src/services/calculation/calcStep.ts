import { z } from 'zod';

export const DOSE_UNITS = ['g/pit', 'g/m', 'g/plant', 't/ha'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

const stepLabelSchema = z.enum([
  'sumOfBases',
  'cecPh7',
  'effectiveCec',
  'baseSaturation',
  'alSaturation',
  'caSaturation',
  'caMgDeficit',
  'bufferFactor',
  'excessAl',
  'baseSaturationNeed',
  'aluminiumNeed',
  'smallerNeed',
  'deficitCheck',
  'organicMatter',
  'organicMatterModel',
  'acidityModel',
  'selectedModel',
  'depthFactor',
  'caDeficit',
  'mgDeficit',
  'caoDemand',
  'mgoDemand',
  'determinant',
  'limestone1BaseNeed',
  'limestone2BaseNeed',
  'limestone1Need',
  'limestone2Need',
  'baseNeed',
  'productNeed',
  'mixNeed',
  'cropFactor',
  'gypsumNeed',
  'dose',
  'limestone1Dose',
  'limestone2Dose',
  'totalProduct',
  'limestone1Total',
  'limestone2Total',
]);
export type StepLabel = z.infer<typeof stepLabelSchema>;

const stepUnitSchema = z.enum([...DOSE_UNITS, 'cmolc/dm3', '%', 'g/kg', 'kg', 't', 'none']);
export type StepUnit = z.infer<typeof stepUnitSchema>;

/** The branch that an algorithm took, or the origin of a coefficient. */
const stepNoteSchema = z.object({
  code: z.enum([
    'bufferFromClayClass',
    'bufferFromClay',
    'bufferFromRemainingP',
    'baseSaturationIsSmaller',
    'aluminiumIsSmaller',
    'needsAreEqual',
    'deficitCovered',
    'deficitNotCovered',
    'cappedAtCec',
    'withinCec',
    'smallestCoveringModel',
    'noCoveringModel',
    'cappedAtAcidity',
    'withinAcidity',
    'surfaceApplication',
    'incorporation',
    'targetsAlreadyMet',
    'proportionalLimestones',
    'annualCrop',
    'perennialCrop',
    'subsoilClay',
    'topsoilClay',
    'notIndicated',
  ]),
  /** The number that decided the branch, when the expression does not show it. */
  value: z.number().optional(),
});
export type StepNote = z.infer<typeof stepNoteSchema>;

/** One line of a worked calculation, in no particular language: `symbol = expression`. */
export const calcStepSchema = z.object({
  label: stepLabelSchema,
  symbol: z.string(),
  /** In the syntax of `compileExpression`. */
  expression: z.string(),
  /** The unrounded value of each symbol in `expression`. */
  operands: z.record(z.string(), z.number()),
  value: z.number(),
  unit: stepUnitSchema,
  note: stepNoteSchema.optional(),
});
export type CalcStep = z.infer<typeof calcStepSchema>;
