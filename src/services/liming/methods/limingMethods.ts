import type { LimingMethod } from '../limingMethod';
import type { LimingMethodId } from '../limingRequest';
import { aluminium1989 } from './aluminium1989';
import { aluminium1999 } from './aluminium1999';
import { baseSaturation } from './baseSaturation';
import { caMgBalance } from './caMgBalance';
import { guarconi2007 } from './guarconi2007';
import { incaper2013 } from './incaper2013';
import { teixeira2020 } from './teixeira2020';

export const LIMING_METHODS: Record<LimingMethodId, LimingMethod> = {
  baseSaturation,
  aluminium1989,
  aluminium1999,
  guarconi2007,
  caMgBalance,
  teixeira2020,
  incaper2013,
};
