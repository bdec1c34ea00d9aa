import type {SubjectCode, SubjectGroup} from '../../src/api/types';
import type {Mark} from '../../src/domain/subjects';

type ValuesBySubject = Partial<Record<SubjectCode, number>>;

function listEntries(values: ValuesBySubject) {
  return Object.entries(values).filter(([, value]) => value !== undefined) as [
    SubjectCode,
    number,
  ][];
}

/** `buildMarks({MATH: 70})`. An undefined percentage omits the subject. */
export function buildMarks(percents: ValuesBySubject): Mark[] {
  return listEntries(percents).map(([subjectCode, percent]) => ({subjectCode, percent}));
}

/** `buildSubjectGroup({ENG_HL: 5, ENG_FAL: 6})` accepts either subject at its minimum level. */
export function buildSubjectGroup(minLevels: ValuesBySubject): SubjectGroup {
  return {
    anyOf: listEntries(minLevels).map(([subjectCode, minLevel]) => ({subjectCode, minLevel})),
  };
}

/** APS 31 with Mathematics and a Bachelor's pass. */
export const TYPICAL_MARKS = buildMarks({
  ZUL_HL: 74,
  ENG_FAL: 71,
  MATH: 68,
  PHYS_SCI: 62,
  LIFE_SCI: 67,
  GEOG: 59,
  LO: 82,
});

/** APS 32 and Wits APS 37, with a Bachelor's pass. */
export const MATHS_LITERACY_PERCENTS = {
  ZUL_HL: 78,
  ENG_FAL: 64,
  MATH_LIT: 72,
  HIST: 71,
  GEOG: 62,
  LIFE_SCI: 55,
  LO: 81,
};
export const MATHS_LITERACY_MARKS = buildMarks(MATHS_LITERACY_PERCENTS);

/** APS 28. With 50% in Geography, the Diploma pass becomes a Bachelor's pass. */
export const DIPLOMA_PASS_PERCENTS = {
  ZUL_HL: 45,
  ENG_FAL: 72,
  MATH_LIT: 80,
  HIST: 70,
  GEOG: 49,
  LIFE_SCI: 45,
  LO: 70,
};

/** Levels 7 down to 2. */
export const APS_27_PERCENTS = {
  ENG_HL: 85,
  AFR_FAL: 72,
  MATH: 65,
  HIST: 55,
  GEOG: 48,
  ACC: 35,
  LO: 90,
};

/** Level 5 in every subject. */
export const APS_30_MARKS = buildMarks({
  ENG_HL: 65,
  AFR_FAL: 65,
  MATH: 65,
  GEOG: 65,
  HIST: 65,
  ACC: 65,
  LO: 65,
});

/** APS 13 without a pass, in subjects with long names. */
export const NO_PASS_MARKS = buildMarks({
  SASL_HL: 41,
  ENG_FAL: 28,
  MATH_LIT: 44,
  AGRI_MGMT: 38,
  CAT: 35,
  TOURISM: 39,
  LO: 55,
});
