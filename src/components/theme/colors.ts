import { LIGHT_RATING_COLORS } from '../../services/fertility/rating';
import { SOIL_LAYER_COLORS, TOPSOIL_COLOR } from '../../utils/soilColors';

const SHARED_COLORS = {
  textOnInverse: '#FFFFFF',
  textSecondaryOnInverse: '#D5C6B8',
  trackOnInverse: '#57412F',
  positiveOnInverse: '#7FD0A0',
  warningOnInverse: '#FF8F6B',
  accent: '#F2B441',
  topsoil: TOPSOIL_COLOR,
  soilLayers: SOIL_LAYER_COLORS,
  signatureInk: '#14307A',
  ground: '#5A3A26',
  limestone: '#F1E3D0',
  limestoneShade: '#D5C0A4',
  scrim: 'rgba(15, 9, 5, 0.6)',
} as const;

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F2EC',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE7DE',
  surfaceInverse: '#2A1A12',
  textPrimary: '#211812',
  textSecondary: '#6A5E55',
  border: '#E4DED4',
  inputBorder: '#8F8378',
  primary: '#1D5B3E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EFE7',
  error: '#9C1F18',
  cations: { Ca: '#1D5B3E', Mg: '#4CB574', K: '#F2B441', HAl: '#B5502A' },
  ratings: LIGHT_RATING_COLORS,
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#17110D',
  surface: '#241B15',
  surfaceMuted: '#33281F',
  surfaceInverse: '#3A2418',
  textPrimary: '#F4EEE7',
  textSecondary: '#B5A89C',
  border: '#3A2E25',
  inputBorder: '#7D7065',
  primary: '#7FD0A0',
  onPrimary: '#0E2117',
  primaryContainer: '#1C3527',
  error: '#FFB4AC',
  cations: { Ca: '#2F9155', Mg: '#9BE0B3', K: '#F2B441', HAl: '#C9603A' },
  ratings: {
    critical: { bar: '#E8625A', fill: '#4A1714', text: '#FFB4AC' },
    poor: { bar: '#EE8A40', fill: '#48260C', text: '#FFC191' },
    fair: { bar: '#D9AC26', fill: '#3D3108', text: '#F3D673' },
    good: { bar: '#4CB574', fill: '#14361F', text: '#9BE0B3' },
    excellent: { bar: '#559FDC', fill: '#122F47', text: '#A6D0F5' },
  },
};

export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];
