import type {Career} from '../../src/api/types';
import {
  INTEREST_CODES,
  selectTiedInterests,
  type InterestScores,
} from '../../src/domain/assessment';
import {rankCareers} from '../../src/domain/careerRanking';
import {sortByTitle} from '../../src/domain/catalogue';
import {buildCareer} from '../factories/catalogue';
import {loadStarterCatalogue} from '../factories/starterCatalogue';

const SCORES = {R: 20, I: 25, A: 5, S: 5, E: 10, C: 15};

function rankTitles(careers: Career[], scores = SCORES) {
  return rankCareers(sortByTitle(careers), scores).map(match => match.career.title);
}

/** Maps ratings, from 1 to 7, linearly onto scores, from 5 to 25. */
function convertRatingsToScores({interestRatings}: Career, roundScore = (score: number) => score) {
  const scores = interestRatings.map(rating => roundScore(5 + ((rating - 1) * 20) / 6));
  return Object.fromEntries(
    INTEREST_CODES.map((code, index) => [code, scores[index]]),
  ) as InterestScores;
}

it('ranks by shared code count before correlation', () => {
  const careers = [
    buildCareer({title: 'A', interestCodes: ['I', 'R', 'E'], interestRatings: [4, 5, 1, 1, 2, 3]}),
    buildCareer({title: 'B', interestCodes: ['C', 'R', 'I'], interestRatings: [5, 4, 3, 3, 3, 7]}),
  ];

  expect(rankTitles(careers)).toEqual(['B', 'A']);
});

it('breaks a code count tie by correlation before demand', () => {
  const careers = [
    buildCareer({title: 'A', demand: 'high', interestRatings: [5, 4, 3, 3, 3, 7]}),
    buildCareer({title: 'B', demand: 'low', interestRatings: [4, 5, 1, 1, 2, 3]}),
  ];

  expect(rankTitles(careers)).toEqual(['B', 'A']);
});

it('breaks a correlation tie by demand, then by title', () => {
  const careers = [
    buildCareer({title: 'C', demand: 'high', interestRatings: [4.1, 5.1, 1.1, 1.1, 2.1, 3.1]}),
    buildCareer({title: 'B', demand: 'high', interestRatings: [4.7, 5.7, 1.7, 1.7, 2.7, 3.7]}),
    buildCareer({title: 'A', demand: 'low', interestRatings: [4, 5, 1, 1, 2, 3]}),
  ];

  expect(rankTitles(careers)).toEqual(['B', 'C', 'A']);
});

it('gives constant ratings a correlation of 0', () => {
  const career = buildCareer({interestRatings: [4, 4, 4, 4, 4, 4]});

  expect(rankCareers([career], SCORES)[0]?.correlation).toBe(0);
});

it('omits a career that shares no code', () => {
  expect(rankTitles([buildCareer({interestCodes: ['A', 'S', 'E']})])).toEqual([]);
});

it('matches no career when all six scores are equal', () => {
  expect(rankTitles([buildCareer()], {R: 15, I: 15, A: 15, S: 15, E: 15, C: 15})).toEqual([]);
});

describe('on the starter catalogue', () => {
  const {careers} = loadStarterCatalogue();

  it('returns ten careers', () => {
    expect(rankTitles(careers)).toHaveLength(10);
  });

  it('ranks each career in the top ten for its own profile', () => {
    const missedCareers = careers.filter(
      career => !rankTitles(careers, convertRatingsToScores(career)).includes(career.title),
    );

    expect(missedCareers.map(career => career.title)).toEqual([]);
  });

  it('misses a career for its profile in integer scores only if third and fourth codes tie', () => {
    const missedCareers = careers.filter(career => {
      const scores = convertRatingsToScores(career, Math.round);
      return (
        selectTiedInterests(scores).length === 0 &&
        !rankTitles(careers, scores).includes(career.title)
      );
    });

    expect(missedCareers.map(career => career.title)).toEqual([]);
  });
});
