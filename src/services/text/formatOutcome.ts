import type { Locale } from '../../utils/i18n/locale';
import type {
  GypsumRecommendation,
  LimingRecommendation,
  Recommendation,
} from '../records/recommendation';
import { formatDose, formatLayer, formatNeed, formatTotal } from './formatAmounts';
import { formatCriterion, type FormattedCriterion } from './formatCriterion';
import { formatExtent, formatGeometry } from './formatGeometry';
import type { FormattedValue } from './formatSoilValue';
import { formatVerdict } from './formatVerdict';

export interface Figure {
  label: string;
  value: FormattedValue;
  /** Each limestone's part of `value`. Empty unless the product is a mix. */
  shares: { name: string; value: FormattedValue }[];
}

/** What a stored recommendation concluded, for its screens and its report. */
export interface FormattedOutcome {
  title: string;
  need: Figure;
  /** The dose, and the total when its count or area was given. */
  quantities: Figure[];
  /** "Liming not required", or the state of the gypsum indication. */
  verdict?: string;
  /** The expected base saturation, or the sentence that introduces `criteria`. */
  explanation?: string;
  /** Gypsum only. */
  criteria: FormattedCriterion[];
}

function formatFigure(
  { label, amount, shareAmounts = [] }: { label: string; amount: number; shareAmounts?: number[] },
  formatAmount: (amount: number, locale: Locale) => FormattedValue,
  locale: Locale,
): Figure {
  const shares = shareAmounts.map((shareAmount, index) => ({
    name: locale.t('calculation.limestone', { number: index + 1 }),
    value: formatAmount(shareAmount, locale),
  }));
  return { label, value: formatAmount(amount, locale), shares };
}

function formatLimingNeed(
  { need, inputs, quantity }: LimingRecommendation,
  locale: Locale,
): Figure {
  const { t, formatNumber } = locale;
  const { needTha, layerDepthCm, limestoneDosesTha } = need;
  const { prnt } = inputs.request;
  const layer = formatLayer(layerDepthCm, locale);
  const label =
    prnt === undefined || limestoneDosesTha || needTha === 0
      ? t('report.outcome.need', { layer })
      : t('report.outcome.needAtPrnt', { layer, prnt: formatNumber(prnt) });
  // With a quantity, the dose and the total list the shares.
  const shareAmounts = needTha === 0 || quantity ? [] : limestoneDosesTha;
  return formatFigure({ label, amount: needTha, shareAmounts }, formatNeed, locale);
}

function formatQuantities({ quantity }: LimingRecommendation, locale: Locale): Figure[] {
  if (!quantity) return [];
  const { geometry, dose, doseUnit, totalProductKg, limestoneShares } = quantity;
  const doseFigure = formatFigure(
    {
      label: locale.t('report.outcome.dose', { geometry: formatGeometry(geometry, locale) }),
      amount: dose,
      shareAmounts: limestoneShares?.map((share) => share.dose),
    },
    (amount) => formatDose(amount, doseUnit, locale),
    locale,
  );
  const extent = formatExtent(geometry, locale);
  if (totalProductKg === undefined || extent === undefined) return [doseFigure];
  const totalFigure = formatFigure(
    {
      label: locale.t('report.outcome.total', { extent }),
      amount: totalProductKg,
      shareAmounts: limestoneShares?.flatMap((share) => share.totalProductKg ?? []),
    },
    formatTotal,
    locale,
  );
  return [doseFigure, totalFigure];
}

function formatSaturation({ need }: LimingRecommendation, { t, formatFixed }: Locale) {
  if (need.currentV === undefined || need.projectedV === undefined) return undefined;
  const currentV = formatFixed(need.currentV, 1);
  return need.needTha === 0
    ? t('report.outcome.currentV', { currentV })
    : t('report.outcome.projectedV', { currentV, projectedV: formatFixed(need.projectedV, 1) });
}

function formatLimingOutcome(
  recommendation: LimingRecommendation,
  locale: Locale,
): FormattedOutcome {
  const { t } = locale;
  return {
    title: t('report.outcome.title.liming'),
    need: formatLimingNeed(recommendation, locale),
    quantities: formatQuantities(recommendation, locale),
    verdict: formatVerdict(recommendation, locale),
    explanation: formatSaturation(recommendation, locale),
    criteria: [],
  };
}

function formatGypsumOutcome(
  recommendation: GypsumRecommendation,
  locale: Locale,
): FormattedOutcome {
  const { t } = locale;
  const { need, inputs } = recommendation;
  const { needTha, indication } = need;
  const isEstimate = indication === 'notAssessed';
  const label = isEstimate
    ? t('report.outcome.estimate', { layer: formatLayer(inputs.sample.depthCm, locale) })
    : t('report.outcome.subsoilNeed');
  // An estimate of 0 has no dose to make conditional, and does not rule gypsum out either.
  const explanationKey = isEstimate && needTha === 0 ? 'zeroEstimate' : indication;
  return {
    title: t(`report.outcome.title.${isEstimate ? 'gypsumEstimate' : 'gypsum'}`),
    need: { label, value: formatNeed(needTha, locale), shares: [] },
    quantities: [],
    verdict: formatVerdict(recommendation, locale),
    explanation: t(`report.outcome.indication.${explanationKey}`),
    criteria: need.criteria.map((criterion) => formatCriterion(criterion, locale)),
  };
}

export function formatOutcome(recommendation: Recommendation, locale: Locale): FormattedOutcome {
  return recommendation.kind === 'liming'
    ? formatLimingOutcome(recommendation, locale)
    : formatGypsumOutcome(recommendation, locale);
}
