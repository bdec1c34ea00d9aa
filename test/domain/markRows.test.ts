import {
  createMarkRows,
  DEFAULT_MARK_ROWS,
  getMarkRowWarnings,
  parseMarkRows,
} from '../../src/domain/markRows';
import {buildMarks} from '../factories/marks';

it('puts each mark in a row of its category', () => {
  const rows = createMarkRows(buildMarks({LO: 80, HIST: 60, MATH: 50}));

  expect(rows.map(row => row.subjectCode)).toEqual([null, null, 'MATH', 'HIST', null, null, 'LO']);
});

it('keeps marks that outnumber the rows of their category', () => {
  const marks = buildMarks({ENG_HL: 0, AFR_HL: 9, MATH: 50, HIST: 60, GEOG: 70, IT: 80, ACC: 100});

  expect(parseMarkRows(createMarkRows(marks))).toEqual(marks);
});

it('omits a row that conflicts with an earlier row', () => {
  const marks = parseMarkRows([
    {subjectCode: 'MATH', percentText: '40'},
    {subjectCode: 'MATH_LIT', percentText: '90'},
  ]);

  expect(marks).toEqual(buildMarks({MATH: 40}));
});

it('gives no warning for the default rows', () => {
  expect(getMarkRowWarnings(DEFAULT_MARK_ROWS)).toEqual([]);
});
