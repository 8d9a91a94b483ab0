import type { SoilField } from '../../../services/soil/analysis';
import type { Locale } from '../../../utils/i18n/locale';

/** Why a method has no result, in the user's words. */
export interface Blocker {
  title: string;
  /** What to do next. */
  message: string;
  /** The form only has to be filled in, which is not a fault. */
  isFormIncomplete?: boolean;
  /** A chip's label, for a method whose own inputs appear once it is selected. */
  setupLabel?: string;
  /** The sample's fields that the method lacks. */
  missingFields?: SoilField[];
  isSampleInvalid?: boolean;
}

export function describeInvalidCec({ t }: Locale): Blocker {
  return { title: t('soil.checkCec'), message: t('calculator.invalidCec'), isSampleInvalid: true };
}
