import type { Locale } from '../../utils/i18n/locale';
import type { Fertility } from '../fertility/classifyFertility';
import {
  countClassifiedAttributes,
  findLimitingAttributes,
  countLimitingAttributes,
} from '../fertility/findLimitingAttributes';
import { FERTILITY_ATTRIBUTES } from '../fertility/fertilityAttribute';
import { formatSymbols } from './formatSymbols';

function formatRanking(
  { critical, poor }: ReturnType<typeof findLimitingAttributes>,
  locale: Locale,
): string {
  const { t } = locale;
  const symbols = { critical: formatSymbols(critical, locale), poor: formatSymbols(poor, locale) };
  if (critical.length === 0) {
    return t('fertigram.summary.poor', { count: poor.length, attributes: symbols.poor });
  }
  if (poor.length === 0) {
    return t('fertigram.summary.critical', {
      count: critical.length,
      attributes: symbols.critical,
    });
  }
  return t('fertigram.summary.ranking', { count: critical.length, ...symbols });
}

/** Names the limiting attributes, worst first, or says that none of those with a class limits. */
export function formatFertilitySummary(
  fertility: Fertility,
  locale: Locale,
): { title: string; message: string } {
  const { t } = locale;
  const classifiedCount = countClassifiedAttributes(fertility);
  if (classifiedCount === 0) {
    return {
      title: t('fertigram.summary.noneClassified'),
      message: t('fertigram.summary.noneClassifiedMessage'),
    };
  }
  const count = countLimitingAttributes(fertility);
  if (count === 0) {
    const totalCount = FERTILITY_ATTRIBUTES.length;
    return {
      title: t('fertigram.summary.noneLimiting'),
      message: t('fertigram.summary.classifiedCount', { classifiedCount, totalCount }),
    };
  }
  return {
    title: t('fertigram.summary.limitingCount', { count }),
    message: formatRanking(findLimitingAttributes(fertility), locale),
  };
}
