import type {Application} from '../../src/api/types';
import {indexCatalogue} from '../../src/domain/catalogue';
import {
  findTrackedRecord,
  getChangedClosingDate,
  getEarlierClosingDate,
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

function buildRecord(institutionClosesOn: string | null) {
  const institutions = [{...DEFAULT_INSTITUTION, closesOn: institutionClosesOn}];
  const catalogue = indexCatalogue(buildCatalogueResponse({institutions, courses: [course]}));
  return findTrackedRecord(catalogue, application);
}

function getChange(institutionClosesOn: string | null, overrides: Partial<Application> = {}) {
  return getChangedClosingDate({...application, ...overrides}, buildRecord(institutionClosesOn));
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

describe('getEarlierClosingDate', () => {
  function getEarlierDate(closesOn: string, overrides: Partial<Application>) {
    return getEarlierClosingDate(
      {...application, ...overrides},
      buildRecord(closesOn),
      '2027-07-01',
    );
  }

  it.each([
    ['is still to come', '2027-07-01', {deadline: '2027-07-02'}],
    ["has passed in the deadline's cycle", '2027-06-30', {deadline: '2027-09-30'}],
    [
      'came far sooner than expected',
      '2027-01-31',
      {deadline: '2027-11-30', isDeadlineExpected: true},
    ],
  ])('returns an earlier date that %s', (_title, closesOn, overrides) => {
    expect(getEarlierDate(closesOn, overrides)).toBe(closesOn);
  });

  it.each([
    ['the deadline itself', '2027-09-30', {deadline: '2027-09-30'}],
    [
      'the source of an expected deadline',
      '2026-09-30',
      {deadline: '2027-09-30', isDeadlineExpected: true},
    ],
    ["the cycle before the user's own deadline", '2026-09-30', {deadline: '2027-08-01'}],
    ['a submitted application', '2027-07-01', {status: 'submitted'}],
  ] as const)('ignores %s', (_title, closesOn, overrides) => {
    expect(getEarlierDate(closesOn, overrides)).toBeNull();
  });
});

it('does not treat a record as unlisted before the catalogue loads', () => {
  expect(isNoLongerListed(null, application)).toBe(false);
});
