import {
  getCourseWindow,
  getExpectedClosingDate,
  getWindowStatus,
  isClosingSoon,
  mayCloseEarlier,
} from '../../src/domain/applicationWindow';
import {getSastDate} from '../../src/domain/dates';
import {buildCourse} from '../factories/catalogue';

describe('getWindowStatus', () => {
  it.each([
    ['2027-03-31', 'upcoming'],
    ['2027-04-01', 'open'],
    ['2027-09-30', 'open'],
    ['2027-10-01', 'closed'],
  ])('on %s returns %s for a window from 1 April to 30 September', (today, expected) => {
    expect(getWindowStatus({opensOn: '2027-04-01', closesOn: '2027-09-30'}, today)).toBe(expected);
  });

  it.each([
    ['2027-09-30T23:30:00+02:00', 'open'],
    ['2027-10-01T00:30:00+02:00', 'closed'],
  ])('at %s returns %s for a window that closes on 30 September', (timestamp, expected) => {
    const today = getSastDate(new Date(timestamp));

    expect(getWindowStatus({opensOn: null, closesOn: '2027-09-30'}, today)).toBe(expected);
  });

  it('returns unannounced without a closing date', () => {
    expect(getWindowStatus({opensOn: '2027-01-01', closesOn: null}, '2027-01-08')).toBe(
      'unannounced',
    );
  });
});

describe('getExpectedClosingDate', () => {
  it.each([
    ['2026-09-30', '2027-09-30'],
    ['2025-10-31', '2027-10-31'],
    ['2026-01-08', '2027-01-08'],
    ['2027-01-07', '2028-01-07'],
    ['2024-02-29', '2027-02-28'],
    ['2027-01-08', null],
    [null, null],
  ])('on 2027-01-08 maps the closing date %s to %s', (closesOn, expected) => {
    expect(getExpectedClosingDate({opensOn: null, closesOn}, '2027-01-08')).toBe(expected);
  });
});

describe('isClosingSoon', () => {
  it.each([
    ['2027-01-08', true],
    ['2027-02-07', true],
    ['2027-02-08', false],
    ['2026-01-20', false],
  ])('on 2027-01-08 maps the closing date %s to %s', (closesOn, expected) => {
    expect(isClosingSoon({opensOn: null, closesOn}, '2027-01-08')).toBe(expected);
  });
});

describe('getCourseWindow', () => {
  const institution = {opensOn: '2027-04-01', closesOn: '2027-09-30'};

  it("inherits the institution's window", () => {
    expect(getCourseWindow(buildCourse(), institution)).toEqual(institution);
  });

  it("prefers the course's own closing date", () => {
    const course = buildCourse({closesOn: '2027-06-30'});

    expect(getCourseWindow(course, institution)).toEqual({
      opensOn: '2027-04-01',
      closesOn: '2027-06-30',
    });
  });

  it.each(['postgraduate', 'mba'] as const)('gives a %s course no inherited date', qualType => {
    expect(getCourseWindow(buildCourse({qualType}), institution)).toEqual({
      opensOn: null,
      closesOn: null,
    });
  });

  it.each(['2026-06-30', '2028-06-30'])(
    'drops an opening date from another cycle than %s',
    closesOn => {
      expect(getCourseWindow(buildCourse({closesOn}), institution).opensOn).toBeNull();
    },
  );
});

describe('mayCloseEarlier', () => {
  it('is true for a health course that inherits its date', () => {
    expect(mayCloseEarlier(buildCourse({field: 'health'}))).toBe(true);
  });

  it('is true for a selection course that inherits its date', () => {
    expect(mayCloseEarlier(buildCourse({conditions: ['selection_step']}))).toBe(true);
  });

  it('is false for a health course with its own date', () => {
    expect(mayCloseEarlier(buildCourse({field: 'health', closesOn: '2027-06-30'}))).toBe(false);
  });
});
