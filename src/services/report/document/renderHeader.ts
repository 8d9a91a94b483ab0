import { toCalendarDate } from '../../../utils/calendarDate';
import type { Locale } from '../../../utils/i18n/locale';
import { LOGO_BACKGROUND, LOGO_PATHS } from '../../../utils/logo';
import { SOIL_LAYER_COLORS, TOPSOIL_COLOR } from '../../../utils/soilColors';
import type { Recommendation } from '../../records/recommendation';
import { formatLayer } from '../../text/formatAmounts';
import { html, type Html } from '../html';
import type { ReportDetails } from '../reportDetails';
import { renderFacts, renderTypedText, type Fact } from './renderFacts';

const LOGO = html`<svg class="logo" viewBox="0 0 96 96" aria-hidden="true">
  <rect width="96" height="96" rx="22" fill="${LOGO_BACKGROUND}" />
  ${LOGO_PATHS.map(({ d, fill }) => html`<path d="${d}" fill="${fill}" />`)}
</svg>`;

const SOIL_RULE = html`<svg width="100%" height="5" aria-hidden="true">
  ${[TOPSOIL_COLOR, ...SOIL_LAYER_COLORS].map(
    (fill, index) => html`<rect x="${index * 25}%" width="100%" height="5" fill="${fill}" />`,
  )}
</svg>`;

export function renderHeader(title: string, createdAt: string, locale: Locale): Html {
  const date = locale.formatLongDate(toCalendarDate(new Date(createdAt)));
  return html`<header>
      ${LOGO}
      <div>
        <h1>${title}</h1>
        <p class="muted">${locale.t('report.document.issuedOn', { date })}</p>
      </div>
    </header>
    ${SOIL_RULE}`;
}

export function renderIdentification(
  details: ReportDetails,
  { kind, inputs: { sample } }: Recommendation,
  locale: Locale,
): Html {
  const { t, formatDate } = locale;
  const layer = formatLayer(sample.depthCm, locale);
  const layers =
    kind === 'gypsum' && sample.subsoil ? t('report.document.layersWithSubsoil', { layer }) : layer;
  const facts: Fact[] = [
    { label: t('report.document.customer'), value: renderTypedText(details.customerName) },
    { label: t('report.document.sample'), value: renderTypedText(details.sampleLabel) },
  ];
  if (sample.location !== '') {
    facts.push({ label: t('report.document.location'), value: renderTypedText(sample.location) });
  }
  facts.push({
    label: t('report.document.sampled'),
    value: `${formatDate(sample.sampledAt)} · ${layers}`,
  });
  return html`<section class="identification">${renderFacts(facts)}</section>`;
}
