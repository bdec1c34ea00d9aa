import type {StudyField, SubjectCode} from '../../src/api/types';
import {analyseSubjectChoice, listRequiredSubjects} from '../../src/domain/subjectChoice';
import {findBestSubjectSwap} from '../../src/domain/subjectSwap';
import {buildCourse} from '../factories/catalogue';

const CHOICE: SubjectCode[] = ['ZUL_HL', 'ENG_FAL', 'MATH_LIT', 'HIST', 'GEOG', 'TOURISM'];

function buildFieldCourse(field: StudyField, ...groups: SubjectCode[][]) {
  const requiredSubjects = groups.map(subjectCodes => ({
    anyOf: subjectCodes.map(subjectCode => ({subjectCode, minLevel: 7})),
  }));
  return buildCourse({field, requiredSubjects});
}

describe('analyseSubjectChoice', () => {
  it('lists open courses per field, largest field first', () => {
    const lawCourse = buildFieldCourse('law');
    const scienceCourse = buildFieldCourse('science', ['MATH', 'MATH_LIT']);
    const courses = [lawCourse, buildFieldCourse('science', ['MATH']), scienceCourse];

    expect(analyseSubjectChoice(courses, CHOICE)).toMatchObject({
      openCourses: [lawCourse, scienceCourse],
      totalCount: 3,
      fields: [
        {field: 'science', openCourses: [scienceCourse], totalCount: 2},
        {field: 'law', openCourses: [lawCourse], totalCount: 1},
      ],
    });
  });

  it('lists the most common missing subject first', () => {
    const courses = [
      buildFieldCourse('science', ['PHYS_SCI'], ['MATH'], ['GEOG']),
      buildFieldCourse('science', ['MATH']),
    ];

    expect(analyseSubjectChoice(courses, CHOICE).fields[0]?.missingSubjects).toEqual([
      {subjectCodes: ['MATH'], courses},
      {subjectCodes: ['PHYS_SCI'], courses: [courses[0]]},
    ]);
  });

  it('treats Life Orientation as chosen', () => {
    expect(
      analyseSubjectChoice([buildFieldCourse('law', ['LO'])], CHOICE).openCourses,
    ).toHaveLength(1);
  });

  it('ignores courses that are not undergraduate', () => {
    expect(analyseSubjectChoice([buildCourse({qualType: 'nc_v'})], CHOICE).fields).toEqual([]);
  });
});

describe('listRequiredSubjects', () => {
  it('merges groups that differ only in order', () => {
    const courses = [
      buildFieldCourse('finance', ['MATH', 'ACC']),
      buildFieldCourse('finance', ['ACC', 'MATH']),
    ];

    expect(listRequiredSubjects(courses)).toEqual([{subjectCodes: ['ACC', 'MATH'], courses}]);
  });

  it('omits a group that another group of the course implies', () => {
    const course = buildFieldCourse('finance', ['MATH', 'ACC'], ['MATH'], ['MATH']);

    expect(listRequiredSubjects([course])).toEqual([{subjectCodes: ['MATH'], courses: [course]}]);
  });
});

describe('findBestSubjectSwap', () => {
  it('reports the net gain and the change in each field', () => {
    const courses = [
      buildFieldCourse('law', ['MATH_LIT']),
      buildFieldCourse('science', ['MATH']),
      buildFieldCourse('science', ['MATH']),
    ];

    expect(findBestSubjectSwap(courses, CHOICE)).toEqual({
      removedSubjectCode: 'MATH_LIT',
      addedSubjectCode: 'MATH',
      netGain: 1,
      fieldChanges: [
        {field: 'science', netGain: 2},
        {field: 'law', netGain: -1},
      ],
    });
  });

  it('removes the elective that no course needs', () => {
    const courses = [
      buildFieldCourse('law', ['HIST']),
      buildFieldCourse('health', ['LIFE_SCI'], ['GEOG']),
    ];

    expect(findBestSubjectSwap(courses, CHOICE)).toMatchObject({
      removedSubjectCode: 'TOURISM',
      addedSubjectCode: 'LIFE_SCI',
    });
  });

  it.each<[string, SubjectCode[][]]>([
    ['is already open', [['HIST', 'ACC']]],
    ['needs two new subjects', [['MATH'], ['PHYS_SCI']]],
    ['needs another language', [['AFR_HL']]],
    ['needs a chosen language at another level', [['ZUL_SAL']]],
  ])('returns null when the only course %s', (_description, groups) => {
    expect(findBestSubjectSwap([buildFieldCourse('science', ...groups)], CHOICE)).toBeNull();
  });
});
