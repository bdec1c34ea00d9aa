import type {SubjectCode} from '../api/types';

export interface Mark {
  subjectCode: SubjectCode;
  /** An integer from 0 to 100. */
  percent: number;
}

type SubjectCategory =
  | 'homeLanguage'
  | 'firstAdditionalLanguage'
  | 'mathematics'
  | 'lifeOrientation'
  | 'elective'
  | 'secondAdditionalLanguage';

export const SUBJECT_CATEGORIES: Record<SubjectCode, SubjectCategory> = {
  AFR_HL: 'homeLanguage',
  ENG_HL: 'homeLanguage',
  NBL_HL: 'homeLanguage',
  XHO_HL: 'homeLanguage',
  ZUL_HL: 'homeLanguage',
  NSO_HL: 'homeLanguage',
  SOT_HL: 'homeLanguage',
  TSN_HL: 'homeLanguage',
  SSW_HL: 'homeLanguage',
  VEN_HL: 'homeLanguage',
  TSO_HL: 'homeLanguage',
  SASL_HL: 'homeLanguage',
  AFR_FAL: 'firstAdditionalLanguage',
  ENG_FAL: 'firstAdditionalLanguage',
  NBL_FAL: 'firstAdditionalLanguage',
  XHO_FAL: 'firstAdditionalLanguage',
  ZUL_FAL: 'firstAdditionalLanguage',
  NSO_FAL: 'firstAdditionalLanguage',
  SOT_FAL: 'firstAdditionalLanguage',
  TSN_FAL: 'firstAdditionalLanguage',
  SSW_FAL: 'firstAdditionalLanguage',
  VEN_FAL: 'firstAdditionalLanguage',
  TSO_FAL: 'firstAdditionalLanguage',
  MATH: 'mathematics',
  MATH_LIT: 'mathematics',
  TECH_MATH: 'mathematics',
  LO: 'lifeOrientation',
  ACC: 'elective',
  AGRI_MGMT: 'elective',
  AGRI_SCI: 'elective',
  AGRI_TECH: 'elective',
  BUS_STUD: 'elective',
  CIVIL_TECH: 'elective',
  CAT: 'elective',
  CONS_STUD: 'elective',
  DANCE: 'elective',
  DESIGN: 'elective',
  DRAMA: 'elective',
  ECON: 'elective',
  ELEC_TECH: 'elective',
  EGD: 'elective',
  EQUINE: 'elective',
  GEOG: 'elective',
  HIST: 'elective',
  HOSP_STUD: 'elective',
  IT: 'elective',
  LIFE_SCI: 'elective',
  MARINE_SCI: 'elective',
  MARITIME_ECON: 'elective',
  MECH_TECH: 'elective',
  MUSIC: 'elective',
  NAUTICAL_SCI: 'elective',
  PHYS_SCI: 'elective',
  RELIGION: 'elective',
  SPORT_SCI: 'elective',
  TECH_SCI: 'elective',
  TOURISM: 'elective',
  VIS_ARTS: 'elective',
  AFR_SAL: 'secondAdditionalLanguage',
  ENG_SAL: 'secondAdditionalLanguage',
  NBL_SAL: 'secondAdditionalLanguage',
  XHO_SAL: 'secondAdditionalLanguage',
  ZUL_SAL: 'secondAdditionalLanguage',
  NSO_SAL: 'secondAdditionalLanguage',
  SOT_SAL: 'secondAdditionalLanguage',
  TSN_SAL: 'secondAdditionalLanguage',
  SSW_SAL: 'secondAdditionalLanguage',
  VEN_SAL: 'secondAdditionalLanguage',
  TSO_SAL: 'secondAdditionalLanguage',
  ARA_SAL: 'secondAdditionalLanguage',
  FRA_SAL: 'secondAdditionalLanguage',
  DEU_SAL: 'secondAdditionalLanguage',
  GUJ_SAL: 'secondAdditionalLanguage',
  HEB_SAL: 'secondAdditionalLanguage',
  HIN_SAL: 'secondAdditionalLanguage',
  ITA_SAL: 'secondAdditionalLanguage',
  LAT_SAL: 'secondAdditionalLanguage',
  CMN_SAL: 'secondAdditionalLanguage',
  ELL_SAL: 'secondAdditionalLanguage',
  POR_SAL: 'secondAdditionalLanguage',
  SRP_SAL: 'secondAdditionalLanguage',
  SPA_SAL: 'secondAdditionalLanguage',
  TAM_SAL: 'secondAdditionalLanguage',
  TEL_SAL: 'secondAdditionalLanguage',
  URD_SAL: 'secondAdditionalLanguage',
};

/** Every NSC subject, in picker order. */
export const SUBJECT_CODES = Object.keys(SUBJECT_CATEGORIES) as readonly SubjectCode[];

/** English at a level that counts for admission, which excludes Second Additional Language. */
export function isEnglish(subjectCode: SubjectCode): boolean {
  return subjectCode === 'ENG_HL' || subjectCode === 'ENG_FAL';
}

export function isHomeLanguage(subjectCode: SubjectCode): boolean {
  return SUBJECT_CATEGORIES[subjectCode] === 'homeLanguage';
}

/** A Home or First Additional Language. The NSC treats a Second Additional one as an elective. */
export function isLanguage(subjectCode: SubjectCode): boolean {
  return (
    isHomeLanguage(subjectCode) || SUBJECT_CATEGORIES[subjectCode] === 'firstAdditionalLanguage'
  );
}

/** Mathematics, Mathematical Literacy or Technical Mathematics. */
export function isMathematics(subjectCode: SubjectCode): boolean {
  return SUBJECT_CATEGORIES[subjectCode] === 'mathematics';
}

export function isLifeOrientation(subjectCode: SubjectCode): boolean {
  return subjectCode === 'LO';
}

export function isElective(subjectCode: SubjectCode): boolean {
  const category = SUBJECT_CATEGORIES[subjectCode];
  return category === 'elective' || category === 'secondAdditionalLanguage';
}

/** Returns "ZUL" for `ZUL_HL`, and the code of any other kind of subject unchanged. */
export function removeLanguageLevel(subjectCode: SubjectCode): string {
  return subjectCode.replace(/_(HL|FAL|SAL)$/, '');
}

function getExclusionKey(subjectCode: SubjectCode): string {
  return isMathematics(subjectCode) ? 'MATH' : removeLanguageLevel(subjectCode);
}

/**
 * Whether two different subjects cannot be on one NSC: one language at two levels, or two
 * mathematics subjects. Equal codes are a duplicate, not an exclusion, and return false.
 */
export function areSubjectsExclusive(left: SubjectCode, right: SubjectCode): boolean {
  return left !== right && getExclusionKey(left) === getExclusionKey(right);
}

/** Returns a copy of `marks` in which `target` replaces a lower mark for the same subject. */
export function raiseMark(marks: readonly Mark[], target: Mark): readonly Mark[] {
  return marks.map(mark =>
    mark.subjectCode === target.subjectCode && mark.percent < target.percent ? target : mark,
  );
}
