import {areSubjectsExclusive, isElective, isEnglish, isLanguage} from '../../src/domain/subjects';

describe('areSubjectsExclusive', () => {
  it.each([
    ['ENG_HL', 'ENG_FAL', true],
    ['ZUL_SAL', 'ZUL_HL', true],
    ['MATH', 'MATH_LIT', true],
    ['TECH_MATH', 'MATH', true],
    ['ENG_HL', 'AFR_HL', false],
    ['AGRI_SCI', 'AGRI_TECH', false],
    ['MATH', 'MATH', false],
  ] as const)('for %s and %s returns %s', (left, right, expected) => {
    expect(areSubjectsExclusive(left, right)).toBe(expected);
  });
});

it('classifies a Second Additional Language as an elective, not as a language', () => {
  expect(isElective('ZUL_SAL')).toBe(true);
  expect(isLanguage('ZUL_SAL')).toBe(false);
});

it('does not accept English Second Additional Language as English', () => {
  expect(isEnglish('ENG_SAL')).toBe(false);
});
