/** In the 0–20 cm layer, 1 cmolc/dm³ of acidity takes 1 t/ha of limestone at PRNT 100. */
export const STANDARD_LAYER_DEPTH_CM = 20;
