import type {Course} from '../../src/api/types';
import {indexCatalogue} from '../../src/domain/catalogue';
import {createI18n} from '../../src/i18n';
import {formatCourseShareText} from '../../src/i18n/courseShareText';
import {buildCatalogueResponse, buildCourse} from '../factories/catalogue';
import {buildSubjectGroup} from '../factories/marks';

const {t} = createI18n();

function formatCourse(overrides: Partial<Course>) {
  const courses = [buildCourse(overrides)];
  return formatCourseShareText(
    indexCatalogue(buildCatalogueResponse({courses})),
    courses,
    '2027-01-08',
    t,
  );
}

function formatGroups(groups: object[]) {
  return formatCourse({requiredSubjects: groups.map(buildSubjectGroup)});
}

it.each([
  ['nbt', '• You need to write the National Benchmark Tests'],
  ['selection_step', '• Applicants are selected'],
  ['phasing_out', '• This qualification is being phased out'],
] as const)('includes the condition %s', (condition, expected) => {
  expect(formatCourse({conditions: [condition]})).toContain(expected);
});

it('includes both groups that name one subject', () => {
  expect(formatGroups([{MATH: 5}, {MATH: 6, ACC: 6}])).toContain(
    '• Mathematics: Level 5\n• Mathematics: Level 6\n   Or Accounting: Level 6',
  );
});

it('states a two-of-three rule in one line', () => {
  expect(
    formatGroups([
      {ACC: 4, ECON: 4},
      {ACC: 4, HIST: 4},
      {ECON: 4, HIST: 4},
    ]),
  ).toContain('• APS: 24\n• Any two of Accounting, Economics or History: Level 4\n• Matric pass');
});

it('names every elective of a long group that also accepts a language', () => {
  expect(formatGroups([{ACC: 5, ECON: 5, GEOG: 5, HIST: 5, ZUL_HL: 5, ZUL_FAL: 5}])).toContain(
    'Or isiZulu, Economics, Geography or History: Level 5',
  );
});

it('names a group of home languages by its level', () => {
  expect(formatGroups([{AFR_HL: 4, ENG_HL: 4, XHO_HL: 4, ZUL_HL: 4}])).toContain(
    '• Home Language: Level 4\n• Matric pass',
  );
});

it('states a minimum of level 1 as any mark', () => {
  expect(formatGroups([{MATH: 6, ACC: 1}])).toContain('Or Accounting: Any mark');
});
