import { formatList } from '../../../utils/i18n/formatList';
import type { Locale } from '../../../utils/i18n/locale';
import { classifyFertility } from '../../fertility/classifyFertility';
import type { LimingRecommendation, Recommendation } from '../../records/recommendation';
import type { SoilAnalysis } from '../../soil/analysis';
import { formatEvidenceLevel, formatInputName, formatMethodSource } from '../../text/formatMethod';
import { getCropTargetFields } from '../../text/formatParameters';
import { html, type Html } from '../html';

function formatCropSources(recommendation: LimingRecommendation, locale: Locale): string[] {
  const { t } = locale;
  const { inputs, need } = recommendation;
  const sources: string[] = [];
  const symbols = getCropTargetFields(recommendation).map((field) =>
    formatInputName(field, locale),
  );
  if (symbols.length > 0) {
    sources.push(t('report.source.cropTargets', { targets: formatList(symbols, locale) }));
  }
  // The maximum V is printed only in this warning.
  if (inputs.cropId !== undefined && need.warnings.some(({ code }) => code === 'exceedsMaxV')) {
    sources.push(t('report.source.maxV'));
  }
  return sources;
}

function formatClassSources(analysis: SoilAnalysis, { t }: Locale): string[] {
  const names = Object.values(classifyFertility(analysis)).flatMap((classification) =>
    classification.status === 'classified'
      ? t(`fertigram.source.${classification.table.source}`)
      : [],
  );
  if (names.length === 0) return [];
  return [t('report.source.classes', { sources: [...new Set(names)].join('; ') })];
}

export function renderSources(recommendation: Recommendation, locale: Locale): Html {
  const { request, sample } = recommendation.inputs;
  const sources = [
    locale.t('report.source.method', { source: formatMethodSource(request.methodId, locale) }),
    ...(recommendation.kind === 'liming' ? formatCropSources(recommendation, locale) : []),
    ...formatClassSources(sample.analysis, locale),
    formatEvidenceLevel(request.methodId, locale),
  ];
  return html`<section>
    <h2>${locale.t('report.document.sources')}</h2>
    <p class="fine-print">${sources.join(' ')}</p>
  </section>`;
}
