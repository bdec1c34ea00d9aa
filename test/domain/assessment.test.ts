import {
  calculateInterestScores,
  ITEM_COUNT,
  recordAnswer,
  selectTiedInterests,
  selectTopInterests,
} from '../../src/domain/assessment';
import {ASSESSMENT_ITEMS} from '../../src/screens/assessment/items';

const ANSWERED_AT = '2027-01-08T08:00:00.000Z';

it('has 30 items, each with its own icon', () => {
  expect(new Set(ASSESSMENT_ITEMS.map(item => item.icon)).size).toBe(ITEM_COUNT);
});

it('adds each answer to the code of its item', () => {
  expect(calculateInterestScores([1, 2, 3, 4, 5, 1, 5, 5])).toEqual({
    R: 6,
    I: 7,
    A: 3,
    S: 4,
    E: 5,
    C: 1,
  });
});

describe('selectTopInterests', () => {
  it.each([
    ['orders the top three by score', {R: 20, I: 25, A: 5, S: 6, E: 7, C: 15}, ['I', 'R', 'C']],
    ['orders tied codes by the hexagon', {R: 5, I: 9, A: 9, S: 9, E: 5, C: 20}, ['C', 'I', 'A']],
    ['returns no code for six equal scores', {R: 15, I: 15, A: 15, S: 15, E: 15, C: 15}, []],
  ])('%s', (_title, scores, expected) => {
    expect(selectTopInterests(scores)).toEqual(expected);
  });
});

it('reports a code that only the tie-break excluded', () => {
  expect(selectTiedInterests({R: 5, I: 9, A: 9, S: 9, E: 5, C: 20})).toEqual(['S']);
});

describe('recordAnswer', () => {
  it('keeps later answers when an earlier one changes', () => {
    expect(recordAnswer([1, 2, 3], 1, 5, ANSWERED_AT).answers).toEqual([1, 5, 3]);
  });

  it.each([
    [28, null],
    [29, ANSWERED_AT],
  ])('at itemIndex %i sets completedAt to %s', (itemIndex, expected) => {
    expect(recordAnswer(Array(itemIndex).fill(3), itemIndex, 3, ANSWERED_AT).completedAt).toBe(
      expected,
    );
  });
});
