import type {AssessmentRun, InterestCode, RowData} from '../api/types';

/** Holland's hexagon order, which is also the order of `Career.interestRatings`. */
export const INTEREST_CODES: readonly InterestCode[] = ['R', 'I', 'A', 'S', 'E', 'C'];
export const TOP_INTEREST_COUNT = 3;

const ITEMS_PER_CODE = 5;
const MAXIMUM_ANSWER = 5;

export const ITEM_COUNT = INTEREST_CODES.length * ITEMS_PER_CODE;
export const MAXIMUM_INTEREST_SCORE = ITEMS_PER_CODE * MAXIMUM_ANSWER;

export type InterestScores = Record<InterestCode, number>;

/** Items cycle through the codes, so that adjacent items never score the same one. */
export function getItemCode(itemIndex: number): InterestCode {
  return INTEREST_CODES[itemIndex % INTEREST_CODES.length]!;
}

export function calculateInterestScores(answers: readonly number[]): InterestScores {
  const scores = {R: 0, I: 0, A: 0, S: 0, E: 0, C: 0};
  answers.forEach((answer, itemIndex) => {
    scores[getItemCode(itemIndex)] += answer;
  });
  return scores;
}

/** The three highest codes, ties in hexagon order. Empty when all six scores are equal. */
export function selectTopInterests(scores: InterestScores): InterestCode[] {
  if (INTEREST_CODES.every(code => scores[code] === scores.R)) {
    return [];
  }
  return [...INTEREST_CODES]
    .sort((left, right) => scores[right] - scores[left])
    .slice(0, TOP_INTEREST_COUNT);
}

/** The codes that only the tie-break excludes from the top three. */
export function selectTiedInterests(scores: InterestScores): InterestCode[] {
  const topCodes = selectTopInterests(scores);
  const topScores = topCodes.map(code => scores[code]);
  return INTEREST_CODES.filter(
    code => !topCodes.includes(code) && topScores.includes(scores[code]),
  );
}

/** Sets the answer at `itemIndex`, which is at most `previousAnswers.length`. */
export function recordAnswer(
  previousAnswers: AssessmentRun['answers'],
  itemIndex: number,
  answer: number,
  answeredAt: string,
): RowData<'assessmentRun'> {
  const answers = [...previousAnswers];
  answers.splice(itemIndex, 1, answer);
  return {
    answers,
    interestScores: calculateInterestScores(answers),
    completedAt: answers.length === ITEM_COUNT ? answeredAt : null,
  };
}
