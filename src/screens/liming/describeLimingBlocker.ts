import type { LimingMethodId } from '../../services/liming/limingRequest';
import type {
  LimingNeed,
  LimingResult,
  MissingLimingInputs,
} from '../../services/liming/limingResult';
import { LIMING_METHOD_DEFS, type RequiredField } from '../../services/liming/methodDefs';
import { SOIL_ATTRIBUTES, type SoilAttribute } from '../../services/soil/analysis';
import { formatInputName } from '../../services/text/formatMethod';
import { formatTargetFault } from '../../services/text/formatTargetFault';
import { formatList } from '../../utils/i18n/formatList';
import type { Locale } from '../../utils/i18n/locale';
import { describeInvalidCec, type Blocker } from '../shared/calculation/blocker';

type MissingField = MissingLimingInputs['missingFields'][number];

function isSoilAttribute(field: MissingField): field is SoilAttribute {
  return SOIL_ATTRIBUTES.some((attribute) => attribute === field);
}

function formatInputs(fields: readonly (MissingField | RequiredField)[], locale: Locale): string {
  const names = fields.map((field) => formatInputName(field, locale));
  return formatList(names, locale);
}

function describeMissingAttributes(
  methodId: LimingMethodId,
  attributes: SoilAttribute[],
  locale: Locale,
): Blocker {
  const acceptsRemainingP =
    LIMING_METHOD_DEFS[methodId].requiredFields.includes('clayOrRemainingP');
  const fields = attributes.map((attribute) =>
    attribute === 'clayPct' && acceptsRemainingP ? 'clayOrRemainingP' : attribute,
  );
  return {
    title: locale.t('calculator.missingInputs', { inputs: formatInputs(fields, locale) }),
    message: locale.t('calculator.completeSample'),
    missingFields: attributes.map((attribute) => ({ layer: 'topsoil', attribute })),
  };
}

function describeMissingParameters(
  methodId: LimingMethodId,
  fields: MissingField[],
  locale: Locale,
): Blocker {
  const { t } = locale;
  const inputs = formatInputs(fields, locale);
  const title = t('liming.needsInputs', { inputs });
  if (methodId === 'caMgBalance') {
    return { title, message: t('liming.completeBalance'), setupLabel: t('liming.setUp') };
  }
  return fields.includes('prnt')
    ? { title, message: t('liming.completeFields', { inputs }), setupLabel: t('liming.noPrnt') }
    : { title, message: t('liming.completeTargets', { inputs }), setupLabel: t('liming.noTarget') };
}

export function describeLimingBlocker(
  methodId: LimingMethodId,
  result: Exclude<LimingResult, LimingNeed>,
  locale: Locale,
): Blocker {
  if (result.status === 'invalidCec') return describeInvalidCec(locale);
  if (result.status !== 'missingInputs') return formatTargetFault(result, locale);
  // No link to the editor here: it would invite relabelling the pH method.
  if (result.hasCacl2Ph) {
    return { title: locale.t('calculation.needsWaterPh'), message: locale.t('liming.cacl2Ph') };
  }
  const attributes = result.missingFields.filter(isSoilAttribute);
  return attributes.length > 0
    ? describeMissingAttributes(methodId, attributes, locale)
    : describeMissingParameters(methodId, result.missingFields, locale);
}
