import type {CatalogueResponse, Course, Institution} from '../../src/api/types';
import {indexCatalogue} from '../../src/domain/catalogue';
import {createI18n} from '../../src/i18n';
import {createRecordDraft} from '../../src/screens/tracker/applicationDraft';
import {applyFormValues, getFormValues} from '../../src/screens/tracker/applicationForm';
import {buildApplication, buildChecklistItem} from '../factories/applications';
import {
  buildBursary,
  buildCatalogueResponse,
  buildCourse,
  DEFAULT_INSTITUTION,
} from '../factories/catalogue';

function listSteps(records: Partial<CatalogueResponse>, kind: 'course' | 'bursary', refId: string) {
  const catalogue = indexCatalogue(buildCatalogueResponse(records));
  const draft = createRecordDraft(catalogue, {kind, refId}, '2027-01-08', createI18n().t);
  return draft?.checklist.map(item => item.text);
}

function listCourseSteps(courseFields: Partial<Course>, institutionFields: Partial<Institution>) {
  const course = buildCourse(courseFields);
  const institutions = [{...DEFAULT_INSTITUTION, ...institutionFields}];
  return listSteps({courses: [course], institutions}, 'course', course.id);
}

describe('createRecordDraft', () => {
  it("lists a bursary's documents", () => {
    const bursary = buildBursary({documents: ['Certified ID', 'Proof of income']});

    expect(listSteps({bursaries: [bursary]}, 'bursary', bursary.id)).toEqual(bursary.documents);
  });

  it('lists the CAO, fee and NBT steps where they apply', () => {
    const steps = listCourseSteps(
      {conditions: ['nbt']},
      {applicationChannel: 'cao', applicationFeeZar: 250},
    );

    expect(steps?.join()).toMatch(/CAO.*R250.*NBT/);
  });

  it('lists no fee when applying is free', () => {
    expect(listCourseSteps({}, {applicationFeeZar: 0})?.join()).not.toMatch(/fee/);
  });

  it('lists no undergraduate step for a postgraduate course', () => {
    const steps = listCourseSteps({qualType: 'postgraduate'}, {applicationChannel: 'cao'});

    expect(steps?.join()).not.toMatch(/CAO|school/);
  });
});

describe('applyFormValues', () => {
  const draft = buildApplication({isDeadlineExpected: true, checklist: [buildChecklistItem()]});

  it.each([
    [{title: 'Renamed'}, true],
    [{deadline: '2027-08-01'}, false],
  ])('after the edit %j, sets isDeadlineExpected to %s', (changes, expected) => {
    const row = applyFormValues(draft, {...getFormValues(draft), ...changes}, draft);

    expect(row.isDeadlineExpected).toBe(expected);
  });

  it('keeps the fields that a sync changed while the form was open', () => {
    const storedRow = {...draft, notes: 'From another phone', checklist: []};

    const row = applyFormValues(draft, {...getFormValues(draft), title: 'Renamed'}, storedRow);

    expect(row).toEqual({...storedRow, title: 'Renamed'});
  });
});
