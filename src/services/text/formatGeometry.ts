import type { Locale } from '../../utils/i18n/locale';
import type { Geometry } from '../quantity/geometry';

/** What the dose is for: `40 × 40 × 40 cm pit`. */
export function formatGeometry(geometry: Geometry, { t, formatNumber }: Locale): string {
  const formatAsCm = (sizeDm: number) => formatNumber(sizeDm * 10);
  switch (geometry.mode) {
    case 'pit':
      return t('calculation.geometry.pit', {
        length: formatAsCm(geometry.lengthDm),
        width: formatAsCm(geometry.widthDm),
        depth: formatAsCm(geometry.depthDm),
      });
    case 'furrowRect':
    case 'furrowTri':
      return t(`calculation.geometry.${geometry.mode}`, {
        width: formatAsCm(geometry.widthDm),
        depth: formatAsCm(geometry.depthDm),
      });
    case 'plant':
      return t('calculation.geometry.plant', {
        area: formatNumber(geometry.crownAreaDm2 / 100),
        depth: formatAsCm(geometry.depthDm),
      });
    case 'area':
      return t('calculation.geometry.area', {
        coverage: formatNumber(geometry.coveragePct),
        depth: formatNumber(geometry.depthCm),
      });
  }
}

/** What the total is for: `3,500 pits` or `10 ha`. Absent when no count or area was given. */
export function formatExtent(geometry: Geometry, { t, formatNumber }: Locale): string | undefined {
  const formatCount = (noun: 'pit' | 'plant' | 'furrow' | 'area', count: number | undefined) => {
    if (count === undefined) return undefined;
    // i18next's plural rules would make 1.5 singular in Portuguese.
    const form = count === 1 ? 'one' : 'other';
    return t(`calculation.extent.${noun}.${form}`, { amount: formatNumber(count) });
  };
  switch (geometry.mode) {
    case 'pit':
      return formatCount('pit', geometry.pitCount);
    case 'furrowRect':
    case 'furrowTri':
      return formatCount('furrow', geometry.furrowLengthM);
    case 'plant':
      return formatCount('plant', geometry.plantCount);
    case 'area':
      return formatCount('area', geometry.areaHa);
  }
}
