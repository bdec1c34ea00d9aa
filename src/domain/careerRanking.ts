import type {Career, Demand, InterestCode} from '../api/types';
import {INTEREST_CODES, selectTopInterests, type InterestScores} from './assessment';

const MATCH_COUNT = 10;
const DEMAND_RANKS: Record<Demand, number> = {low: 0, medium: 1, high: 2};
const CORRELATION_PRECISION = 1e9;

export interface CareerMatch {
  career: Career;
  /** The user's top codes that the career has, highest score first. */
  sharedCodes: InterestCode[];
  correlation: number;
}

/** Pearson's coefficient, or 0 when either list is constant. */
function calculateCorrelation(left: number[], right: number[]): number {
  const leftMean = left.reduce((sum, value) => sum + value) / left.length;
  const rightMean = right.reduce((sum, value) => sum + value) / right.length;
  let productSum = 0;
  let leftSquareSum = 0;
  let rightSquareSum = 0;
  for (let index = 0; index < left.length; index++) {
    const leftDeviation = left[index]! - leftMean;
    const rightDeviation = right[index]! - rightMean;
    productSum += leftDeviation * rightDeviation;
    leftSquareSum += leftDeviation * leftDeviation;
    rightSquareSum += rightDeviation * rightDeviation;
  }
  const scale = Math.sqrt(leftSquareSum * rightSquareSum);
  // Without rounding, floating-point error would order equal coefficients ahead of demand.
  return scale === 0
    ? 0
    : Math.round((productSum / scale) * CORRELATION_PRECISION) / CORRELATION_PRECISION;
}

function compareMatches(left: CareerMatch, right: CareerMatch): number {
  return (
    right.sharedCodes.length - left.sharedCodes.length ||
    right.correlation - left.correlation ||
    DEMAND_RANKS[right.career.demand] - DEMAND_RANKS[left.career.demand]
  );
}

/**
 * The ten best careers that share a code with the top three of `scores`. The sort is stable, so
 * full ties keep the order of `careers`, which in a `Catalogue` is title order.
 */
export function rankCareers(careers: readonly Career[], scores: InterestScores): CareerMatch[] {
  const topCodes = selectTopInterests(scores);
  const scoreValues = INTEREST_CODES.map(code => scores[code]);
  return careers
    .map(career => ({
      career,
      sharedCodes: topCodes.filter(code => career.interestCodes.includes(code)),
      correlation: calculateCorrelation(scoreValues, career.interestRatings),
    }))
    .filter(match => match.sharedCodes.length > 0)
    .sort(compareMatches)
    .slice(0, MATCH_COUNT);
}
