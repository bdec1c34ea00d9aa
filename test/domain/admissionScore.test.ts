import type {ScoringMethod} from '../../src/api/types';
import {calculateAdmissionScore, getMaximumScore} from '../../src/domain/admissionScore';
import {buildMarks, buildSubjectGroup} from '../factories/marks';

const PERCENTS = {ZUL_HL: 92, ENG_FAL: 64, MATH: 71, PHYS_SCI: 55, ACC: 36, HIST: 25, LO: 83};
const EXPECTED_SCORES: [ScoringMethod, number][] = [
  ['standard_aps', 7 + 5 + 6 + 4 + 2 + 1],
  ['tut_aps', 7 + 5 + 6 + 4 + 2],
  ['eight_point_aps', 8 + 5 + 6 + 4 + 2 + 1],
  ['ukzn_aps', 8 + 5 + 6 + 4 + 2 + 1],
  ['wsu_aps', 8 + 5 + 6 + 4 + 2 + 1],
  ['wsu_aps_with_life_orientation', 8 + 5 + 6 + 4 + 2 + 1 + 7],
  ['ufs_ap', 8 + 5 + 6 + 4 + 2 + 0 + 1],
  ['cut_points', 8 + 5 + 6 + 4 + 2 + 0 + 1],
  ['wits_aps', 8 + 7 + 8 + 4 + 0 + 0 + 3],
  ['uwc_points', 8 + 9 + 11 + 4 + 2 + 1 + 3],
  ['spu_points', 10 + 5 + 8 + 4 + 2 + 1 + 3],
  ['ump_aps', 7 + 5 + 6 + 4 + 2 + 1 + 3.5],
  ['seven_subject_aps', 7 + 5 + 6 + 4 + 2 + 1 + 7],
  ['ufh_commerce_aps', 7 + 5 + 6 + 4 + 2 + 1 + 4],
  ['uct_fps', 92 + 64 + 71 + 55],
  ['uct_fps_science', 92 + 64 + 2 * 71 + 2 * 55],
  ['nmu_applicant_score', 92 + 64 + 71 + 55 + 36 + 25],
  ['average_percentage', 57.1],
  ['rhodes_points', 34.3],
  ['univen_points', 28.2],
  ['cput_method_1', 34.3],
  ['cput_method_2', (64 + 2 * 71 + 2 * 55 + 92) / 10],
  ['cput_method_3', (64 + 2 * 71 + 2 * 36 + 92 + 55 + 25) / 10],
];

describe('calculateAdmissionScore', () => {
  it.each([
    ['uct_fps', 463, {ENG_HL: 75, XHO_FAL: 70, MATH: 84, PHYS_SCI: 86, GEOG: 79, ACC: 69, LO: 80}],
    [
      'nmu_applicant_score',
      370,
      {XHO_HL: 78, ENG_FAL: 60, MATH: 65, LIFE_SCI: 62, PHYS_SCI: 50, GEOG: 55, LO: 88},
    ],
    ['cput_method_1', 30.4, {ENG_HL: 57, MATH: 55, AFR_FAL: 50, HIST: 54, GEOG: 43, ECON: 45}],
    ['cput_method_3', 45.8, {ENG_HL: 57, MATH: 55, ACC: 62, AFR_FAL: 54, GEOG: 48, ECON: 65}],
    [
      'rhodes_points',
      43.3,
      {ENG_HL: 78, XHO_FAL: 74, MATH: 65, LIFE_SCI: 75, ACC: 72, HIST: 69, LO: 68},
    ],
    ['ufs_ap', 30, {ENG_HL: 60, AFR_FAL: 60, MATH: 60, HIST: 60, GEOG: 60, ACC: 50, LO: 60}],
    ['ukzn_aps', 35, {ENG_HL: 60, ZUL_FAL: 70, MATH: 60, ACC: 70, BUS_STUD: 70, CAT: 80, LO: 50}],
    [
      'wsu_aps',
      28,
      {ENG_FAL: 40, XHO_HL: 62, MATH: 59, LIFE_SCI: 67, ACC: 80, PHYS_SCI: 55, LO: 80},
    ],
    [
      'eight_point_aps',
      32,
      {ENG_HL: 75, ZUL_FAL: 90, MATH: 80, LIFE_SCI: 62, PHYS_SCI: 72, LO: 68},
    ],
  ] as const)('matches the published %s example of %d', (method, expected, percents) => {
    expect(calculateAdmissionScore(method, buildMarks(percents))).toBe(expected);
  });

  it.each(EXPECTED_SCORES)('scores marks from 25 to 92 by %s as %d', (method, expected) => {
    expect(calculateAdmissionScore(method, buildMarks(PERCENTS))).toBe(expected);
  });

  it.each(EXPECTED_SCORES)('gives the maximum %s score for full marks', method => {
    const marks = buildMarks(PERCENTS).map(mark => ({...mark, percent: 100}));

    expect(calculateAdmissionScore(method, marks)).toBe(getMaximumScore(method));
  });

  it.each(['wits_composite_index', 'uct_fps_health'] as const)(
    'returns null for %s, which needs NBT results',
    method => {
      expect(calculateAdmissionScore(method, buildMarks(PERCENTS))).toBeNull();
    },
  );

  it('gives Mathematical Literacy no Wits bonus', () => {
    const marks = buildMarks({MATH_LIT: 72});

    expect(calculateAdmissionScore('wits_aps', marks)).toBe(6);
  });

  it('gives the SPU bonus to only the better of two Home Languages', () => {
    const marks = buildMarks({ENG_HL: 50, AFR_HL: 60});

    expect(calculateAdmissionScore('spu_points', marks)).toBe(4 + 5 + 2);
  });

  it('returns null for the technical subjects in cput_method_2', () => {
    const marks = buildMarks({ENG_HL: 50, TECH_MATH: 60, TECH_SCI: 70, EGD: 80});

    expect(calculateAdmissionScore('cput_method_2', marks)).toBeNull();
  });

  it('does not replace a missing compulsory subject with an elective', () => {
    const marks = buildMarks({...PERCENTS, PHYS_SCI: undefined, GEOG: 55});

    expect(calculateAdmissionScore('cput_method_2', marks)).toBe((64 + 2 * 71 + 92) / 10);
  });

  describe('with seven subjects other than Life Orientation', () => {
    const marks = buildMarks({
      ENG_HL: 45,
      AFR_FAL: 80,
      MATH: 50,
      ACC: 60,
      HIST: 80,
      GEOG: 80,
      IT: 80,
    });

    it('counts a compulsory subject that is not among the best six', () => {
      expect(calculateAdmissionScore('uct_fps', marks)).toBe(45 + 60 + 4 * 80);
    });

    it.each([4, 5])('counts a subject that the course requires at level %i', level => {
      expect(calculateAdmissionScore('uct_fps', marks, [buildSubjectGroup({MATH: level})])).toBe(
        45 + 50 + 4 * 80,
      );
    });

    it('counts the best of several met options', () => {
      expect(
        calculateAdmissionScore('uct_fps', marks, [buildSubjectGroup({MATH: 3, ACC: 5})]),
      ).toBe(45 + 60 + 4 * 80);
    });

    it('counts a met option before a higher unmet one', () => {
      expect(
        calculateAdmissionScore('uct_fps', marks, [buildSubjectGroup({MATH: 4, ACC: 6})]),
      ).toBe(45 + 50 + 4 * 80);
    });

    it('ignores required subjects for a best-six method', () => {
      expect(calculateAdmissionScore('standard_aps', marks, [buildSubjectGroup({ENG_HL: 3})])).toBe(
        4 + 5 + 4 * 7,
      );
    });
  });
});
