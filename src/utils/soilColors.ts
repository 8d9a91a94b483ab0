/** The soil profile that the screens and the report draw, from the surface down. */
export const TOPSOIL_COLOR = '#2A1A12';
export const SOIL_LAYER_COLORS = ['#6B3018', '#B5502A', '#E39A45'];
