import type { GypsumMethod } from '../gypsumMethod';
import type { GypsumMethodId } from '../gypsumRequest';
import { alvarez1999 } from './alvarez1999';
import { caires2018 } from './caires2018';
import { sousaLobato2004 } from './sousaLobato2004';
import { vitti2008 } from './vitti2008';

export const GYPSUM_METHODS: Record<GypsumMethodId, GypsumMethod> = {
  alvarez1999,
  sousaLobato2004,
  vitti2008,
  caires2018,
};
