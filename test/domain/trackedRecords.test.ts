import type {Application} from '../../src/api/types';
import {indexCatalogue} from '../../src/domain/catalogue';
import {
  findTrackedRecord,
  getChangedClosingDate,
  isNoLongerListed,
} from '../../src/domain/trackedRecords';
import {buildApplication} from '../factories/applications';
import {buildCatalogueResponse, buildCourse, DEFAULT_INSTITUTION} from '../factories/catalogue';

const course = buildCourse();
const application = buildApplication({
  kind: 'course',
  refId: course.id,
  catalogueClosesOn: '2027-09-30',
});

function getChange(institutionClosesOn: string | null, overrides: Partial<Application> = {}) {
  const institutions = [{...DEFAULT_INSTITUTION, closesOn: institutionClosesOn}];
  const catalogue = indexCatalogue(buildCatalogueResponse({institutions, courses: [course]}));
  return getChangedClosingDate(
    {...application, ...overrides},
    findTrackedRecord(catalogue, application),
  );
}

describe('getChangedClosingDate', () => {
  it('follows the date that a course inherits', () => {
    expect(getChange('2027-09-15')).toBe('2027-09-15');
  });

  it('returns the first date of a record that was undated', () => {
    expect(getChange('2027-09-15', {catalogueClosesOn: null})).toBe('2027-09-15');
  });

  it("ignores the user's own earlier deadline", () => {
    expect(getChange('2027-09-30', {deadline: '2027-08-01'})).toBeNull();
  });

  it('ignores a date that was removed', () => {
    expect(getChange(null)).toBeNull();
  });

  it.each(['submitted', 'accepted', 'rejected', 'withdrawn'] as const)(
    'ignores the status %s',
    status => {
      expect(getChange('2027-09-15', {status})).toBeNull();
    },
  );
});

it('does not treat a record as unlisted before the catalogue loads', () => {
  expect(isNoLongerListed(null, application)).toBe(false);
});
