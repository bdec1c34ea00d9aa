import {mergeAnyTwoRule} from '../../src/domain/anyTwoRule';
import {listRequirements} from '../../src/domain/eligibility';
import {buildCourse} from '../factories/catalogue';
import {buildMarks, buildSubjectGroup} from '../factories/marks';
import {loadStarterCatalogue} from '../factories/starterCatalogue';

const TWO_OF_THREE = [
  {ACC: 4, ECON: 4},
  {ACC: 4, IT: 4},
  {ECON: 4, IT: 4},
];

function mergeGroups(groups: object[], percents: object | null = null) {
  const requiredSubjects = groups.map(buildSubjectGroup);
  const course = buildCourse({qualType: 'other', minAps: null, requiredSubjects});
  return mergeAnyTwoRule(listRequirements(course, percents && buildMarks(percents)));
}

it.each([
  [null, null, null],
  [{ACC: 49}, 0, false],
  [{ACC: 50, IT: 49}, 1, false],
  [{ACC: 50, IT: 50}, 2, true],
  [{ACC: 50, ECON: 50, IT: 50}, 2, true],
])('with the marks %j counts %p met subjects', (percents, metCount, isMet) => {
  expect(mergeGroups(TWO_OF_THREE, percents)).toMatchObject([{kind: 'anyTwo', metCount, isMet}]);
});

it('keeps a compulsory subject that is also in the rule', () => {
  const requirements = mergeGroups([{ACC: 4}, ...TWO_OF_THREE]);

  expect(requirements.map(({kind}) => kind)).toEqual(['subject', 'anyTwo']);
});

it.each([
  ['three compulsory subjects', [{ACC: 4}, {ECON: 4}, {IT: 4}]],
  ['two of the three groups', TWO_OF_THREE.slice(1)],
  ['unequal minimums', [{ACC: 5, ECON: 4}, ...TWO_OF_THREE.slice(1)]],
  [
    'either of two pairs',
    [
      {ACC: 4, HIST: 4},
      {ACC: 4, GEOG: 4},
      {ECON: 4, HIST: 4},
      {ECON: 4, GEOG: 4},
    ],
  ],
])('does not merge %s', (_description, groups) => {
  expect(mergeGroups(groups)).toHaveLength(groups.length);
});

it('finds the rule of every starter course that has the condition n_of_m', () => {
  const courses = loadStarterCatalogue().courses.filter(({conditions}) =>
    conditions.includes('n_of_m'),
  );

  const ruleCounts = courses.map(
    course =>
      mergeAnyTwoRule(listRequirements(course, null)).filter(({kind}) => kind === 'anyTwo').length,
  );

  expect(new Set(ruleCounts)).toEqual(new Set([1]));
});
