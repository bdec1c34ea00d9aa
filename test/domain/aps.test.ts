import {
  calculateAps,
  getAchievementLevel,
  getApsWarnings,
  parsePercent,
} from '../../src/domain/aps';
import {APS_27_PERCENTS, buildMarks} from '../factories/marks';

describe('getAchievementLevel', () => {
  it.each([
    [0, 29, 1],
    [30, 39, 2],
    [40, 49, 3],
    [50, 59, 4],
    [60, 69, 5],
    [70, 79, 6],
    [80, 100, 7],
  ])('maps %i and %i to level %i', (lowestPercent, highestPercent, expected) => {
    expect(getAchievementLevel(lowestPercent)).toBe(expected);
    expect(getAchievementLevel(highestPercent)).toBe(expected);
  });
});

describe('calculateAps', () => {
  it('sums six levels without Life Orientation', () => {
    expect(calculateAps(buildMarks(APS_27_PERCENTS))).toMatchObject({total: 27, isComplete: true});
  });

  it('counts the best six of seven subjects', () => {
    const aps = calculateAps(buildMarks({...APS_27_PERCENTS, LO: undefined, IT: 60}));

    expect(aps.countedSubjectCodes).toEqual(['ENG_HL', 'AFR_FAL', 'MATH', 'IT', 'HIST', 'GEOG']);
  });

  it('is incomplete with five subjects and Life Orientation', () => {
    expect(calculateAps(buildMarks({...APS_27_PERCENTS, ACC: undefined}))).toMatchObject({
      total: 25,
      isComplete: false,
    });
  });
});

describe('getApsWarnings', () => {
  it.each([
    [{}, []],
    [{LO: undefined}, ['missingLifeOrientation']],
    [{MATH: undefined}, ['missingMathematics']],
    [{AFR_FAL: undefined, IT: 60}, ['missingSecondLanguage']],
    [{ENG_HL: undefined, AFR_FAL: undefined, ZUL_HL: 60}, ['missingEnglish']],
    [{ENG_HL: undefined, ENG_FAL: 60}, ['missingHomeLanguage']],
    [{ENG_HL: undefined, ZUL_HL: 60}, ['missingEnglish']],
  ])('with the change %p returns %p', (change, expected) => {
    expect(getApsWarnings(buildMarks({...APS_27_PERCENTS, ...change}))).toEqual(expected);
  });
});

describe('parsePercent', () => {
  it.each([
    ['72', 72],
    [' 72', 72],
    ['72%', 72],
    ['72 %', 72],
    ['72,0', 72],
    ['0', 0],
    ['100', 100],
  ])('parses %p as %i', (text, expected) => {
    expect(parsePercent(text)).toEqual({percent: expected, error: null});
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['101', 'outOfRange'],
    ['-1', 'outOfRange'],
    ['7.5', 'notInteger'],
    ['7,5', 'notInteger'],
    ['abc', 'notNumber'],
    ['%', 'notNumber'],
    ['7 2', 'notNumber'],
    ['1e2', 'notNumber'],
  ])('rejects %p as %s', (text, expected) => {
    expect(parsePercent(text)).toEqual({percent: null, error: expected});
  });
});
