import type { Locale } from '../../utils/i18n/locale';
import { findCrop, getCropName } from '../crops/crops';
import type { LimingRequest, TargetField } from '../liming/limingRequest';
import { SURFACE_LAYER_DEPTH_CM } from '../liming/limingRules';
import { LIMING_METHOD_DEFS } from '../liming/methodDefs';
import type {
  GypsumRecommendation,
  LimingRecommendation,
  Recommendation,
} from '../records/recommendation';
import { formatComposition, formatPrnt } from './formatLimestone';
import { formatMethodName } from './formatMethod';

interface Parameter {
  label: string;
  value: string;
  /** Who chose the value: the crop table or the technician. */
  note?: string;
}

/** Returns the targets that the method used and that came from the crop table. */
export function getCropTargetFields({ inputs }: LimingRecommendation): TargetField[] {
  const { request, cropId, manualTargets } = inputs;
  if (cropId === undefined) return [];
  const { targetFields } = LIMING_METHOD_DEFS[request.methodId];
  return targetFields.filter((field) => !manualTargets.includes(field));
}

function formatCrop(cropId: string | undefined, { t, language }: Locale): Parameter[] {
  const crop = findCrop(cropId);
  return crop ? [{ label: t('report.parameter.crop'), value: getCropName(crop, language) }] : [];
}

function formatTargets(recommendation: LimingRecommendation, locale: Locale): Parameter[] {
  const { t, formatNumber } = locale;
  const { methodId, target } = recommendation.inputs.request;
  const cropTargetFields = getCropTargetFields(recommendation);
  return LIMING_METHOD_DEFS[methodId].targetFields.flatMap((field) => {
    const value = target[field];
    if (value === undefined) return [];
    return {
      label: t(`report.parameter.${field}`),
      value: `${formatNumber(value)}${field === 'caMgSum' ? ' cmolc/dm³' : '%'}`,
      note: t(`report.origin.${cropTargetFields.includes(field) ? 'cropTable' : 'technician'}`),
    };
  });
}

function formatMix(request: LimingRequest, locale: Locale): Parameter[] {
  const { t, formatNumber } = locale;
  const { caTargetPct, mgTargetPct, limestones } = request;
  if (caTargetPct === undefined || mgTargetPct === undefined || !limestones) return [];
  return [
    {
      label: t('report.parameter.cecShares'),
      value: `Ca ${formatNumber(caTargetPct)}% · Mg ${formatNumber(mgTargetPct)}%`,
      note: t('report.origin.technician'),
    },
    ...limestones.map((limestone, index) => ({
      label: t('calculation.limestone', { number: index + 1 }),
      value: formatComposition(limestone, locale),
    })),
  ];
}

function formatLimestone({ prnt }: LimingRequest, locale: Locale): Parameter[] {
  if (prnt === undefined) return [];
  return [{ label: locale.t('report.parameter.limestone'), value: formatPrnt(prnt, locale) }];
}

function formatApplication(layerDepthCm: number, { t, formatNumber }: Locale): Parameter {
  const value =
    layerDepthCm === SURFACE_LAYER_DEPTH_CM
      ? t('report.application.surface')
      : t('report.application.incorporated', { depth: formatNumber(layerDepthCm) });
  return { label: t('report.parameter.application'), value };
}

function formatLimingParameters(recommendation: LimingRecommendation, locale: Locale): Parameter[] {
  const { request, cropId } = recommendation.inputs;
  const formatProduct = request.methodId === 'caMgBalance' ? formatMix : formatLimestone;
  const parameters = [
    ...formatCrop(cropId, locale),
    ...formatTargets(recommendation, locale),
    ...formatProduct(request, locale),
  ];
  if (!LIMING_METHOD_DEFS[request.methodId].hasApplicationDepth) return parameters;
  return [...parameters, formatApplication(recommendation.need.layerDepthCm, locale)];
}

function formatGypsumParameters({ inputs }: GypsumRecommendation, { t }: Locale): Parameter[] {
  const { methodId, cropCycle } = inputs.request;
  if (methodId !== 'sousaLobato2004') return [];
  return [{ label: t('gypsum.cropCycle.label'), value: t(`gypsum.cropCycle.${cropCycle}`) }];
}

/** Lists the method, and those of the technician's choices that the method used. */
export function formatParameters(recommendation: Recommendation, locale: Locale): Parameter[] {
  const { methodId } = recommendation.inputs.request;
  return [
    { label: locale.t('report.parameter.method'), value: formatMethodName(methodId, locale) },
    ...(recommendation.kind === 'liming'
      ? formatLimingParameters(recommendation, locale)
      : formatGypsumParameters(recommendation, locale)),
  ];
}
