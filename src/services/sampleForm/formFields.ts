import {
  SOIL_ATTRIBUTES,
  SUBSOIL_ATTRIBUTES,
  type SoilField,
  type SoilLayer,
} from '../soil/analysis';

type SoilFieldName = `${SoilLayer}.${SoilField['attribute']}`;

export const SOIL_FIELDS: readonly SoilField[] = [
  ...SOIL_ATTRIBUTES.map((attribute) => ({ layer: 'topsoil' as const, attribute })),
  ...SUBSOIL_ATTRIBUTES.map((attribute) => ({ layer: 'subsoil' as const, attribute })),
];

export function getFieldName({ layer, attribute }: SoilField): SoilFieldName {
  return `${layer}.${attribute}`;
}

/** The text inputs of the form, from top to bottom. */
export const INPUT_NAMES = [
  'code',
  'customerName',
  'location',
  'depthText',
  ...SOIL_FIELDS.map(getFieldName),
] as const;
export type InputName = (typeof INPUT_NAMES)[number];
