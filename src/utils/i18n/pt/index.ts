import { about } from './about';
import { calculation } from './calculation';
import { calculator } from './calculator';
import { common } from './common';
import { converter } from './converter';
import { crops } from './crops';
import { editor } from './editor';
import { fertigram } from './fertigram';
import { gypsum } from './gypsum';
import { liming } from './liming';
import { methods } from './methods';
import { quantity } from './quantity';
import { report } from './report';
import { samples } from './samples';
import { settings } from './settings';
import { soil } from './soil';

export const pt = {
  about,
  calculation,
  calculator,
  common,
  converter,
  crops,
  editor,
  fertigram,
  gypsum,
  liming,
  methods,
  quantity,
  report,
  samples,
  settings,
  soil,
};
