import type {ScoringMethod} from '../../src/api/types';
import {evaluateCourse, evaluateCourses, listRequirements} from '../../src/domain/eligibility';
import {buildCourse} from '../factories/catalogue';
import {
  buildMarks,
  buildSubjectGroup,
  DIPLOMA_PASS_PERCENTS,
  MATHS_LITERACY_MARKS,
  MATHS_LITERACY_PERCENTS,
} from '../factories/marks';

describe('the score requirement', () => {
  it("is compared on the course's own scale", () => {
    const course = buildCourse({scoringMethod: 'wits_aps', minAps: 37});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS)).toEqual({
      status: 'qualified',
      score: 37,
      minimumScore: 37,
      unmetRequirements: [],
    });
  });

  it('reports the shortfall', () => {
    expect(evaluateCourse(buildCourse({minAps: 35}), MATHS_LITERACY_MARKS)).toMatchObject({
      status: 'notQualified',
      unmetRequirements: [
        {kind: 'score', method: 'standard_aps', minimum: 35, actual: 32, shortfall: 3},
      ],
    });
  });

  it('is met exactly at a decimal minimum', () => {
    const course = buildCourse({scoringMethod: 'cput_method_1', minAps: 40.2});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS).status).toBe('qualified');
  });

  it('reports a decimal shortfall without floating-point error', () => {
    const course = buildCourse({scoringMethod: 'cput_method_1', minAps: 40.3});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS).unmetRequirements).toMatchObject([
      {shortfall: 0.1},
    ]);
  });

  it.each([
    ['MATH', 30],
    ['TECH_MATH', 31],
    ['MATH_LIT', 33],
  ])('with %s has the minimum %i', (subjectCode, expected) => {
    const course = buildCourse({
      minAps: 30,
      minApsWithTechnicalMaths: 31,
      minApsWithMathsLiteracy: 33,
    });
    const marks = buildMarks({...MATHS_LITERACY_PERCENTS, MATH_LIT: undefined, [subjectCode]: 72});

    expect(evaluateCourse(course, marks).minimumScore).toBe(expected);
  });
});

describe('a subject requirement', () => {
  it.each([{MATH_LIT: 90}, {MATH_LIT: undefined, TECH_MATH: 82}])(
    'for Mathematics is not met by %j',
    change => {
      const course = buildCourse({requiredSubjects: [buildSubjectGroup({MATH: 4})]});

      expect(
        evaluateCourse(course, buildMarks({...MATHS_LITERACY_PERCENTS, ...change})),
      ).toMatchObject({
        status: 'notQualified',
        unmetRequirements: [{kind: 'subject', option: {subjectCode: 'MATH'}, mark: null}],
      });
    },
  );

  it('names the option that the learner takes', () => {
    const course = buildCourse({requiredSubjects: [buildSubjectGroup({ENG_HL: 5, ENG_FAL: 6})]});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS)).toMatchObject({
      status: 'notQualified',
      unmetRequirements: [{option: {subjectCode: 'ENG_FAL', minLevel: 6}, mark: {percent: 64}}],
    });
  });

  it('names the closest of several unmet options', () => {
    const course = buildCourse({requiredSubjects: [buildSubjectGroup({HIST: 7, LIFE_SCI: 5})]});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS).unmetRequirements).toMatchObject([
      {option: {subjectCode: 'LIFE_SCI'}},
    ]);
  });

  it('is met by any one option', () => {
    const course = buildCourse({requiredSubjects: [buildSubjectGroup({GEOG: 6, HIST: 6})]});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS).status).toBe('qualified');
  });

  it.each([
    [64, 'qualified'],
    [65, 'notQualified'],
  ])('with minPercent %i and a mark of 64 gives %s', (minPercent, expected) => {
    const course = buildCourse({
      requiredSubjects: [{anyOf: [{subjectCode: 'ENG_FAL', minLevel: 5, minPercent}]}],
    });

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS).status).toBe(expected);
  });

  it.each(['cut_points', 'rhodes_points'] as const)(
    'for Life Orientation at 50 is implied by %s',
    scoringMethod => {
      const marks = buildMarks({...MATHS_LITERACY_PERCENTS, LO: 49});

      expect(evaluateCourse(buildCourse({scoringMethod}), marks).unmetRequirements).toMatchObject([
        {option: {subjectCode: 'LO', minLevel: 4}},
      ]);
    },
  );

  it('for Life Orientation is listed once when the course and its method both set it', () => {
    const course = buildCourse({
      scoringMethod: 'cut_points',
      requiredSubjects: [buildSubjectGroup({LO: 4})],
    });

    expect(
      evaluateCourse(course, buildMarks({...MATHS_LITERACY_PERCENTS, LO: 49})).unmetRequirements,
    ).toHaveLength(1);
  });
});

describe('the pass type requirement', () => {
  it('rejects a Diploma pass for a degree', () => {
    expect(
      evaluateCourse(buildCourse({minAps: 24}), buildMarks(DIPLOMA_PASS_PERCENTS)),
    ).toMatchObject({
      status: 'notQualified',
      score: 28,
      unmetRequirements: [{kind: 'passType', required: 'bachelor', actual: 'diploma'}],
    });
  });

  it('is met for a degree once a fourth subject reaches 50', () => {
    const marks = buildMarks({...DIPLOMA_PASS_PERCENTS, GEOG: 50});

    expect(evaluateCourse(buildCourse({minAps: 24}), marks)).toMatchObject({
      status: 'qualified',
      score: 29,
    });
  });

  it.each(['diploma', 'higherCertificate'] as const)(
    'accepts a Diploma pass for a %s',
    qualType => {
      expect(
        evaluateCourse(buildCourse({qualType}), buildMarks(DIPLOMA_PASS_PERCENTS)).status,
      ).toBe('qualified');
    },
  );
});

describe('the status checkInstitution', () => {
  it('names an unmet subject when the course has no minAps', () => {
    const course = buildCourse({minAps: null, requiredSubjects: [buildSubjectGroup({MATH: 5})]});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS)).toMatchObject({
      status: 'checkInstitution',
      unmetRequirements: [{kind: 'subject'}],
    });
  });

  it.each(['wits_composite_index', 'method_of_a_newer_server'])(
    'applies to the method %s',
    method => {
      const course = buildCourse({scoringMethod: method as ScoringMethod});

      expect(evaluateCourse(course, MATHS_LITERACY_MARKS)).toMatchObject({
        status: 'checkInstitution',
        score: null,
        unmetRequirements: [],
      });
    },
  );

  it.each(['unnamed_subject_minimums', 'unlisted_condition'] as const)(
    'replaces qualified under the condition %s',
    condition => {
      expect(
        evaluateCourse(buildCourse({conditions: [condition]}), MATHS_LITERACY_MARKS).status,
      ).toBe('checkInstitution');
    },
  );

  it('does not replace notQualified under an unencoded condition', () => {
    const course = buildCourse({minAps: 33, conditions: ['unlisted_condition']});

    expect(evaluateCourse(course, MATHS_LITERACY_MARKS).status).toBe('notQualified');
  });

  it('does not apply to a selection step', () => {
    expect(
      evaluateCourse(buildCourse({conditions: ['selection_step']}), MATHS_LITERACY_MARKS).status,
    ).toBe('qualified');
  });

  it.each(['postgraduate', 'mba'] as const)(
    'applies to a %s course that has a minAps',
    qualType => {
      expect(evaluateCourse(buildCourse({qualType}), MATHS_LITERACY_MARKS).status).toBe(
        'checkInstitution',
      );
    },
  );

  it('applies to incomplete marks that reach the minimum', () => {
    const marks = buildMarks({...MATHS_LITERACY_PERCENTS, LIFE_SCI: undefined});

    expect(evaluateCourse(buildCourse({minAps: 24}), marks).status).toBe('checkInstitution');
  });
});

describe('evaluateCourses', () => {
  it('returns each eligibility under its course id', () => {
    const courses = [
      buildCourse({minAps: 37}),
      buildCourse({minAps: 37, scoringMethod: 'wits_aps'}),
    ];

    const eligibilityByCourseId = evaluateCourses(courses, MATHS_LITERACY_MARKS);

    expect(courses.map(course => eligibilityByCourseId.get(course.id)?.status)).toEqual([
      'notQualified',
      'qualified',
    ]);
  });
});

describe('listRequirements', () => {
  const course = buildCourse({
    requiredSubjects: [buildSubjectGroup({HIST: 4}), buildSubjectGroup({MATH: 4})],
  });

  it('lists met and unmet requirements', () => {
    expect(listRequirements(course, MATHS_LITERACY_MARKS)).toMatchObject([
      {kind: 'score', isMet: true, shortfall: 0},
      {kind: 'subject', isMet: true},
      {kind: 'subject', isMet: false},
      {kind: 'passType', isMet: true},
    ]);
  });

  it('leaves isMet null without marks', () => {
    expect(listRequirements(course, null).map(requirement => requirement.isMet)).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });
});
