import {applySubjectSwap, INITIAL_CHOICE, setLanguages} from '../../src/domain/chosenSubjects';
import {buildChosenSubjects} from '../factories/guidance';

describe('setLanguages', () => {
  it.each([
    ['ENG_HL', 'ENG_FAL', null],
    ['AFR_HL', 'AFR_FAL', 'ENG_FAL'],
    ['ZUL_HL', null, 'ENG_FAL'],
    ['AFR_HL', 'ENG_HL', 'ENG_HL'],
  ] as const)(
    'with %s and %s sets secondLanguage to %s',
    (homeLanguage, secondLanguage, expected) => {
      expect(setLanguages(INITIAL_CHOICE, homeLanguage, secondLanguage).secondLanguage).toBe(
        expected,
      );
    },
  );

  it('removes an elective that is another level of a chosen language', () => {
    const choice = buildChosenSubjects({electives: ['AFR_SAL', 'HIST']});

    expect(setLanguages(choice, 'AFR_HL', 'ENG_FAL').electives).toEqual(['HIST']);
  });
});

it('swaps one elective and keeps the other subjects', () => {
  const choice = buildChosenSubjects({electives: ['HIST', 'GEOG']});

  const actual = applySubjectSwap(choice, {removedSubjectCode: 'HIST', addedSubjectCode: 'ACC'});

  expect(actual).toEqual({...choice, electives: ['ACC', 'GEOG']});
});
