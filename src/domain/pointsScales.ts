export const BAND_WIDTH = 10;
export const TOP_BAND_PERCENT = 90;

/** Converts a percentage to integer points. Points never decrease as the percentage increases. */
export type PointsScale = BandedScale | LinearScale;

interface BandedScale {
  kind: 'banded';
  /** Ten values, for 0-9%, 10-19% and so on up to 90-100%. */
  pointsByBand: readonly number[];
}

interface LinearScale {
  kind: 'linear';
  /** Points per percentage point. */
  weight: number;
  /** A lower percentage scores 0. */
  minPercent: number;
}

export function createBandedScale(pointsByBand: readonly number[]): BandedScale {
  return {kind: 'banded', pointsByBand};
}

export function getPoints(scale: PointsScale, percent: number): number {
  if (scale.kind === 'linear') {
    return percent < scale.minPercent ? 0 : percent * scale.weight;
  }
  return scale.pointsByBand[Math.floor(Math.min(percent, TOP_BAND_PERCENT) / BAND_WIDTH)] ?? 0;
}
