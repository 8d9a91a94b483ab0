import type { Sample } from '../src/services/records/sample';
import { CANONICAL_UNITS, UNIT_PRESETS } from '../src/services/soil/units';

type ExampleValues = Pick<Sample, 'id' | 'code' | 'customerName' | 'sampledAt' | 'analysis'> &
  Partial<Sample>;

function buildExample(values: ExampleValues): Sample {
  const createdAt = `${values.sampledAt}T12:00:00.000Z`;
  const defaults = { location: '', depthCm: 20, unitPrefs: CANONICAL_UNITS };
  return { ...defaults, createdAt, updatedAt: createdAt, ...values };
}

/** Invented soils: acid with a subsoil, well limed, printed in mmolc, and incomplete. */
export const EXAMPLE_SAMPLES = [
  buildExample({
    id: 'example-acid',
    code: 'Talhão 4',
    customerName: 'Fazenda Boa Vista',
    location: 'Patrocínio, MG',
    sampledAt: '2027-01-08',
    analysis: {
      pHMethod: 'water',
      pExtractor: 'mehlich1',
      pH: 5.3,
      P: 2.8,
      K: 26,
      Ca: 1.8,
      Mg: 0.9,
      Al: 0.6,
      HAl: 7.6,
      organicMatter: 3.9,
      clayPct: 55,
    },
    subsoil: { K: 14, Ca: 0.4, Mg: 0.2, Al: 0.8, HAl: 5.9, clayPct: 58 },
  }),
  buildExample({
    id: 'example-limed',
    code: 'Pivô 2',
    customerName: 'Sítio Três Irmãos',
    location: 'Cristalina, GO',
    sampledAt: '2026-12-14',
    analysis: {
      pHMethod: 'cacl2',
      pExtractor: 'mehlich1',
      pH: 5.6,
      P: 15,
      K: 68,
      Ca: 3.9,
      Mg: 1.3,
      Al: 0,
      HAl: 2.2,
      organicMatter: 3.1,
      clayPct: 42,
    },
  }),
  buildExample({
    id: 'example-mmolc',
    code: 'Gleba 7',
    customerName: 'Fazenda Santa Rita',
    location: 'Bauru, SP',
    sampledAt: '2026-12-09',
    unitPrefs: UNIT_PRESETS['mmolc/dm3'],
    analysis: {
      pHMethod: 'cacl2',
      pExtractor: 'resin',
      pH: 4.7,
      P: 12,
      K: 46.92,
      Ca: 1.3,
      Mg: 0.5,
      Al: 0.3,
      HAl: 2.8,
      organicMatter: 1.6,
      clayPct: 18,
    },
  }),
  buildExample({
    id: 'example-incomplete',
    code: 'Horta norte',
    customerName: 'Chácara Ipê',
    sampledAt: '2026-12-02',
    analysis: {
      pHMethod: 'water',
      pExtractor: 'mehlich1',
      pH: 4.9,
      P: 9.1,
      K: 55,
      Ca: 0.9,
      Mg: 0.4,
      Al: 1.3,
    },
  }),
];
