import type {SubjectCode} from '../../src/api/types';
import {createI18n} from '../../src/i18n';
import {formatScore, formatSubjectGroup} from '../../src/i18n/admissionText';
import {formatList, formatRand, formatTimestamp} from '../../src/i18n/format';

const {t} = createI18n();

it.each([
  [0, 'R0'],
  [250, 'R250'],
  [25_000, 'R25\u00a0000'],
  [1_200_000, 'R1\u00a0200\u00a0000'],
])('formats the amount %d as %s', (amount, expected) => {
  expect(formatRand(amount)).toBe(expected);
});

it.each([
  ['2027-01-08T08:12:00+02:00', 'today, 08:12'],
  ['2027-01-07T23:59:00+02:00', 'yesterday, 23:59'],
  ['2026-09-30T12:00:00+02:00', '30 Sep 2026'],
])('formats the timestamp %s as "%s" on 8 January', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, '2027-01-08', t)).toBe(expected);
});

it.each([
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items, 'and', t)).toBe(expected);
});

it.each([
  ['standard_aps', 30, 'APS 30'],
  ['wits_aps', 44, 'Wits APS 44'],
  ['uct_fps', 463, 'UCT points 463 of 600'],
  ['cput_method_1', 30.4, 'CPUT points 30.4'],
  ['average_percentage', 64.99, 'Average 64.9%'],
] as const)('formats the %s score %d as "%s"', (method, score, expected) => {
  expect(formatScore(method, score, t)).toBe(expected);
});

it.each<[SubjectCode[], string]>([
  [['ENG_HL', 'ENG_FAL'], 'English'],
  [['AFR_HL', 'AFR_FAL', 'XHO_HL', 'XHO_FAL'], 'Afrikaans or isiXhosa'],
  [['ENG_HL'], 'English Home Language'],
  [['MATH', 'TECH_MATH'], 'Mathematics or Technical Mathematics'],
  [['AFR_HL', 'ZUL_HL', 'XHO_FAL', 'FRA_SAL'], 'Another language'],
  [['ACC', 'ECON', 'GEOG', 'HIST'], 'Accounting, Economics or 2 other subjects'],
])('names the subject group %j "%s"', (subjectCodes, expected) => {
  const group = {anyOf: subjectCodes.map(subjectCode => ({subjectCode, minLevel: 4}))};

  expect(formatSubjectGroup(group, t)).toBe(expected);
});

it("keeps translation syntax in a user's text as text", () => {
  expect(t('catalogue.save', {title: '$t(common.back) {{title}} <b>'})).toBe(
    'Save $t(common.back) {{title}} <b>',
  );
});
