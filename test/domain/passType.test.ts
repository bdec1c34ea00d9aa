import {getPassType} from '../../src/domain/passType';
import {buildMarks} from '../factories/marks';

const MINIMAL_BACHELOR = {ZUL_HL: 50, ENG_FAL: 30, MATH: 50, HIST: 50, GEOG: 50, ACC: 0, LO: 30};

describe('getPassType', () => {
  it.each([
    ['bachelor', 'four subjects at 50 include the Home Language', {}],
    ['diploma', 'the fourth subject is 49', {GEOG: 49}],
    ['diploma', 'the fourth subject at 50 is Life Orientation', {GEOG: 40, LO: 90}],
    ['higherCertificate', 'the fourth subject is 39', {GEOG: 39, LO: 90}],
    [
      'higherCertificate',
      'the third subject at 40 is Life Orientation',
      {HIST: 39, GEOG: 39, LO: 40},
    ],
    ['none', 'only two subjects reach 40', {HIST: 39, GEOG: 39}],
    ['none', 'the Home Language is 39', {ZUL_HL: 39, ACC: 80}],
    ['none', 'two subjects are below 30', {LO: 29}],
    ['none', 'English is 29', {ENG_FAL: 29, ACC: 80}],
    ['bachelor', 'Afrikaans is taken without English', {ENG_FAL: undefined, AFR_FAL: 30}],
    ['bachelor', 'one of two Home Languages reaches 40', {ENG_FAL: undefined, ENG_HL: 30}],
    ['bachelor', 'Life Orientation is missing', {LO: undefined}],
    ['bachelor', 'the Home Language is missing', {ZUL_HL: undefined, ZUL_FAL: 50}],
    ['none', 'two of seven are below 30 without Life Orientation', {LO: undefined, IT: 29}],
  ])('returns %s when %s', (expected, _description, change) => {
    expect(getPassType(buildMarks({...MINIMAL_BACHELOR, ...change}))).toBe(expected);
  });
});
