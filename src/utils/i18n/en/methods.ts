const CONFIRMED_EVIDENCE =
  'Confirmed: two or more independent transcriptions agree, and the results match published examples.';
const UNTESTED_FORMULA_EVIDENCE =
  'Formula confirmed: two or more independent transcriptions agree. No published worked example was found to test it against.';

export const methods = {
  stoichiometry: 'Stoichiometry of CaO and MgO',
  transcriptionNotice:
    'The original books and papers were available only as abstracts or opening pages, so the coefficients come from transcriptions.',
  input: {
    pH: 'pH',
    pHInWater: 'pH in water',
    P: 'P',
    K: 'K',
    Ca: 'Ca',
    Mg: 'Mg',
    Al: 'Al',
    HAl: 'H+Al',
    organicMatter: 'OM',
    clayPct: 'clay',
    remainingP: 'P-rem',
    clayOrRemainingP: 'clay or P-rem',
    requiredV: 'V2',
    caMgSum: 'X',
    maxAlSaturation: 'mt',
    prnt: 'PRNT',
    caTargetPct: 'Ca target',
    mgTargetPct: 'Mg target',
    limestones: 'two limestones',
    layerDepthCm: 'depth',
  },
  baseSaturation: {
    name: 'Base saturation',
    summary:
      'Raises base saturation from its present value (V1) to the crop’s target (V2). T is the CEC at pH 7, NC the need at PRNT 100 and QC the need of your limestone.',
    scope:
      'The 0–20 cm layer. The crop table’s targets are those of Minas Gerais; other states use higher ones for some crops, so V2 stays editable.',
    evidence: CONFIRMED_EVIDENCE,
  },
  aluminium1989: {
    name: 'Al and Ca+Mg, {{year}}',
    summary:
      'Neutralises all exchangeable Al and raises Ca+Mg to the crop’s level (X). Y is 1 below 15% clay, 2 from 15 to 35%, and 3 above that. X comes from the 1999 crop table.',
    scope:
      'Minas Gerais, 0–20 cm layer. It is the earlier edition of the 1999 method, and ignores the crop’s tolerance to Al.',
    evidence:
      'The form of the equation is confirmed by independent transcriptions. The values of Y come from a single transcription, which does not name the edition.',
  },
  aluminium1999: {
    name: 'Al and Ca+Mg, {{year}}',
    summary:
      'Neutralises the Al above the saturation that the crop tolerates (mt) and raises Ca+Mg to the crop’s level (X). t is the effective CEC. The buffering factor Y comes from remaining P (Prem) when measured, otherwise from clay.',
    scope: 'Minas Gerais, 0–20 cm layer, with remaining P up to 60 mg/L.',
    evidence:
      'Confirmed: two or more independent transcriptions agree, and the results match published examples. The book’s own example reads Y from its tables, so it differs from the equations by up to 0.03 t/ha.',
  },
  guarconi2007: {
    name: 'Guarçoni algorithm, {{year}}',
    summary:
      'Takes the smaller of the base saturation dose (NCv) and the 1999 Al and Ca+Mg dose (NCal). If that does not cover the Ca+Mg deficit, it takes NCal. The dose so chosen (NC2) never exceeds the CEC (T).',
    scope: 'Developed on coffee soils, for the 0–20 cm layer.',
    evidence:
      'The principle comes from the paper’s abstract. The steps come from a single transcription.',
  },
  caMgBalance: {
    name: 'Ca/Mg balance',
    summary:
      'Finds the mix of two limestones that brings Ca and Mg to their target percentages of the CEC (Ca% and Mg%). The doses before PRNT (NC1 and NC2) reach the targets exactly; each PRNT then adds a margin for the part that reacts slowly.',
    scope:
      'The 0–20 cm layer. Usual targets are 50–70% of the CEC for Ca and 10–20% for Mg. It works best with one calcitic and one dolomitic limestone.',
    evidence: 'The constants are confirmed: two or more independent transcriptions agree.',
  },
  teixeira2020: {
    name: 'Teixeira algorithm, {{year}}',
    summary:
      'Four models estimate the dose that takes pH to 5.8 or 6.0, from organic matter (OM, in g/kg) or H+Al. The smallest one that covers the Ca+Mg deficit is selected (NCs), or the deficit itself if none does. The dose never exceeds H+Al.',
    scope:
      'Calibrated on 22 soils with pH 4.1–5.3. It needs pH measured in water: pH in CaCl₂ is 0.3–1.2 lower and would inflate the dose.',
    evidence:
      'The principle comes from the paper’s abstract. The coefficients come from a single transcription, the R package limer.',
  },
  incaper2013: {
    name: 'Espírito Santo, {{year}}',
    summary:
      'Base saturation with a depth factor (p): 0.5 for surface application, 1 for incorporation to 20 cm and 1.5 to 30 cm. The need refers to that layer.',
    scope: 'The state of Espírito Santo, from a 0–20 cm analysis.',
    evidence:
      'It comes from a single transcription and was not checked against the 2013 guide itself.',
  },
  alvarez1999: {
    name: 'Alvarez, {{year}}',
    summary:
      'Estimates the gypsum need (NG) from the clay content, in %. PRNT does not apply to gypsum.',
    scope: 'Minas Gerais, for the 20–40 cm layer.',
    evidence: CONFIRMED_EVIDENCE,
  },
  sousaLobato2004: {
    name: 'Sousa and Lobato, {{year}}',
    summary:
      'The gypsum need (NG) is proportional to the clay content, in %. The factor f is 0.050 for annual crops and 0.075 for perennial crops.',
    scope: 'Cerrado soils, judged by the 20–40 cm layer.',
    evidence: UNTESTED_FORMULA_EVIDENCE,
  },
  vitti2008: {
    name: 'Vitti, {{year}}',
    summary:
      'The gypsum need (NG) follows the gap between the subsoil’s base saturation (V1) and 50%. T is in cmolc/dm³; sources that give it in mmolc/dm³ divide by 500.',
    scope: 'Soils whose 20–40 cm layer has a low base saturation.',
    evidence: UNTESTED_FORMULA_EVIDENCE,
  },
  caires2018: {
    name: 'Caires and Guimarães, {{year}}',
    summary: 'The gypsum need (NG) raises Ca to 60% of the subsoil’s effective CEC (t).',
    scope:
      'Oxisols under no-till, judged by the 20–40 cm layer. The formula has no upper limit, so a need above 12 t/ha gets a warning.',
    evidence: UNTESTED_FORMULA_EVIDENCE,
  },
} as const;
