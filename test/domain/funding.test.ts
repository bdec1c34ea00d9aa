import {filterBursaries, groupBursaries} from '../../src/domain/funding';
import {buildBursary} from '../factories/catalogue';

const TODAY = '2027-01-08';

describe('filterBursaries', () => {
  it('matches a field filter with that field or with any field', () => {
    const law = buildBursary({fields: ['finance', 'law']});
    const anyField = buildBursary({fields: ['any']});
    const health = buildBursary({fields: ['health']});

    expect(filterBursaries([law, anyField, health], {field: 'law'}, TODAY)).toEqual([
      law,
      anyField,
    ]);
  });

  it('matches a study level', () => {
    const tvet = buildBursary({studyLevels: ['undergraduate', 'tvet']});
    const postgraduate = buildBursary({studyLevels: ['postgraduate']});

    expect(filterBursaries([tvet, postgraduate], {studyLevel: 'tvet'}, TODAY)).toEqual([tvet]);
  });

  it.each([
    [null, '2027-01-08', 1],
    ['2027-01-08', '2027-03-31', 1],
    ['2027-01-09', '2027-03-31', 0],
    [null, '2027-01-07', 0],
    [null, '2026-01-20', 0],
    [null, null, 0],
  ])('counts a window from %s to %s as %i open now', (opensOn, closesOn, expectedCount) => {
    const bursary = buildBursary({opensOn, closesOn});

    expect(filterBursaries([bursary], {isOpenNow: true}, TODAY)).toHaveLength(expectedCount);
  });

  it.each([
    ['2027-01-08', 1],
    ['2027-02-07', 1],
    ['2027-02-08', 0],
    ['2026-01-20', 0],
  ])('counts closesOn %s as %i closing within 30 days', (closesOn, expectedCount) => {
    const bursary = buildBursary({closesOn});

    expect(filterBursaries([bursary], {isClosingSoon: true}, TODAY)).toHaveLength(expectedCount);
  });
});

describe('groupBursaries', () => {
  function groupClosingDates(closingDates: (string | null)[]) {
    const bursaries = closingDates.map(closesOn => buildBursary({closesOn}));
    return groupBursaries(bursaries, TODAY).map(section => [
      section.name,
      section.bursaries.map(({closesOn}) => closesOn),
    ]);
  }

  it('orders the sections from current to undated', () => {
    expect(groupClosingDates([null, '2026-09-30', '2026-01-31', '2027-06-30'])).toEqual([
      ['current', ['2027-06-30']],
      ['mayBeOpen', ['2026-01-31']],
      ['closed', ['2026-09-30']],
      ['undated', [null]],
    ]);
  });

  it('orders open and upcoming bursaries together by closing date', () => {
    const open = buildBursary({closesOn: '2027-06-30'});
    const upcoming = buildBursary({opensOn: '2027-03-01', closesOn: '2027-04-30'});

    expect(groupBursaries([open, upcoming], TODAY)).toEqual([
      {name: 'current', bursaries: [upcoming, open]},
    ]);
  });

  it('orders closed bursaries by expected date, not by last closing date', () => {
    expect(groupClosingDates(['2027-01-07', '2025-11-30', '2026-05-31'])).toEqual([
      ['closed', ['2026-05-31', '2025-11-30', '2027-01-07']],
    ]);
  });

  it('limits mayBeOpen to expected dates within 60 days', () => {
    expect(groupClosingDates(['2026-03-09', '2026-03-10'])).toEqual([
      ['mayBeOpen', ['2026-03-09']],
      ['closed', ['2026-03-10']],
    ]);
  });
});
