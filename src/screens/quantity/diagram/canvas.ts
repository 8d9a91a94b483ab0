import type { QuantityValues } from '../../../services/quantity/quantityForm';

/**
 * The diagram is a block of soil seen from the front and slightly above. It is wider than any
 * screen and cropped at both sides, so figures stay within 125 points of x = 0.
 */
export const CANVAS = { left: -320, width: 640, height: 184 } as const;

/** The far edge of the ground. */
export const HORIZON_Y = 30;
/** The near edge of the ground, where the cut face begins. */
export const SURFACE_Y = 68;
export const GROUND_DEPTH = SURFACE_Y - HORIZON_Y;
/** The axis of a pit, furrow or plant, left of centre to leave room for the depth label. */
export const CENTER_X = -34;
export const MAX_CUT_DEPTH = 84;

/** Keeps a thin shape visible. */
export const MIN_SIZE = 4;

export interface FigureProps {
  values: QuantityValues;
}
