import { hasTypedTarget, LIMING_FIELDS, type LimingForm } from '../../services/liming/limingForm';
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
  form: LimingForm,
  fields: MissingField[],
  locale: Locale,
): Blocker {
  const { t } = locale;
  const inputs = formatInputs(fields, locale);
  // A parameter that has text and is still missing failed validation.
  const hasInvalidText = LIMING_FIELDS.some(
    (field) => form.texts[field] && fields.some((missingField) => missingField === field),
  );
  const title = t(hasInvalidText ? 'liming.correctInputs' : 'liming.enterInputs', { inputs });
  if (form.methodId === 'caMgBalance') {
    return { title, message: t('liming.completeBalance'), setupLabel: t('liming.setUp') };
  }
  if (hasInvalidText || fields.includes('prnt')) {
    return { title, message: t('liming.completeFields', { inputs }) };
  }
  const hasTarget = form.cropId !== undefined || hasTypedTarget(form);
  return {
    title: hasTarget ? title : t('crops.selectorTitle'),
    message: t('liming.completeTargets', { inputs }),
  };
}

export function describeLimingBlocker(
  form: LimingForm,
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
    ? describeMissingAttributes(form.methodId, attributes, locale)
    : { ...describeMissingParameters(form, result.missingFields, locale), isFormIncomplete: true };
}
