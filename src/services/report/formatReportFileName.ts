import { toCalendarDate } from '../../utils/calendarDate';
import type { Locale } from '../../utils/i18n/locale';
import type { Recommendation } from '../records/recommendation';
import type { ReportSummary } from '../records/report';

const MAX_SLUG_LENGTH = 40;

function toAsciiSlug(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}

/**
 * Returns the name that the recipient sees: `Calagem_Fazenda-Boa-Vista_Talhao-4_2027-01-10.pdf`.
 * It is plain ASCII because the share sheet receives it inside a URL.
 */
export function formatReportFileName(
  { customerName, sampleLabel, createdAt }: ReportSummary,
  kind: Recommendation['kind'],
  { t }: Locale,
): string {
  const parts = [t(`${kind}.title`), customerName, sampleLabel].map(toAsciiSlug);
  const issueDate = toCalendarDate(new Date(createdAt));
  return `${[...parts, issueDate].filter((part) => part !== '').join('_')}.pdf`;
}
