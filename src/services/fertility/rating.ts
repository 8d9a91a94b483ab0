/** How good a fertility class is for the crop, worst first. It selects the colour. */
export const RATINGS = ['critical', 'poor', 'fair', 'good', 'excellent'] as const;
export type Rating = (typeof RATINGS)[number];

/** Shared by the light theme and the printed report. */
export const LIGHT_RATING_COLORS: Record<Rating, { bar: string; fill: string; text: string }> = {
  critical: { bar: '#C0302A', fill: '#FBE5E2', text: '#9C1F18' },
  poor: { bar: '#DD6B1C', fill: '#FDEBDA', text: '#94420A' },
  fair: { bar: '#B98A00', fill: '#FAF0CC', text: '#6F5400' },
  good: { bar: '#2F9155', fill: '#DFF1E4', text: '#1B6237' },
  excellent: { bar: '#2474B5', fill: '#DFECF8', text: '#17578C' },
};
