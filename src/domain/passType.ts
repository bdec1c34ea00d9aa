import type {QualificationType, SubjectCode} from '../api/types';
import {isEnglish, isHomeLanguage, isLifeOrientation, type Mark} from './subjects';

export type PassType = 'bachelor' | 'diploma' | 'higherCertificate' | 'none';
export type RequiredPassType = Exclude<PassType, 'none'>;

/** At least `minCount` of `subjectCodes` need `minPercent`. */
export interface PassCondition {
  subjectCodes: readonly SubjectCode[];
  minPercent: number;
  minCount: number;
}

const NSC_SUBJECT_COUNT = 7;
const PASS_TYPES_DESCENDING: RequiredPassType[] = ['bachelor', 'diploma', 'higherCertificate'];
const PASS_RANKS: Record<PassType, number> = {
  none: 0,
  higherCertificate: 1,
  diploma: 2,
  bachelor: 3,
};

export const REQUIRED_PASS_TYPES: Record<QualificationType, RequiredPassType | null> = {
  degree: 'bachelor',
  diploma: 'diploma',
  higherCertificate: 'higherCertificate',
  nc_v: null,
  nated: null,
  occupationalCertificate: null,
  postgraduate: null,
  mba: null,
  other: null,
};

export function isPassTypeMet(required: PassType, actual: PassType): boolean {
  return PASS_RANKS[actual] >= PASS_RANKS[required];
}

/** Every university teaches in English and few in Afrikaans, so English applies when taken. */
function selectTeachingLanguages(subjectCodes: readonly SubjectCode[]): SubjectCode[] {
  return subjectCodes.some(isEnglish)
    ? subjectCodes.filter(isEnglish)
    : subjectCodes.filter(subjectCode => subjectCode === 'AFR_HL' || subjectCode === 'AFR_FAL');
}

export function listPassConditions(
  passType: RequiredPassType,
  marks: readonly Mark[],
): PassCondition[] {
  const subjectCodes = marks.map(mark => mark.subjectCode);
  const homeLanguages = subjectCodes.filter(isHomeLanguage);
  // A missing Life Orientation is assumed passed, but never as an eighth subject.
  const assumedPassCount =
    marks.length < NSC_SUBJECT_COUNT && !subjectCodes.some(isLifeOrientation) ? 1 : 0;

  const conditions: PassCondition[] = [];
  if (passType !== 'higherCertificate') {
    conditions.push({
      subjectCodes: subjectCodes.filter(subjectCode => !isLifeOrientation(subjectCode)),
      minPercent: passType === 'bachelor' ? 50 : 40,
      minCount: 4,
    });
  }
  // A missing Home Language is assumed passed.
  if (homeLanguages.length > 0) {
    conditions.push({subjectCodes: homeLanguages, minPercent: 40, minCount: 1});
  }
  conditions.push(
    {subjectCodes, minPercent: 40, minCount: 3 - assumedPassCount},
    {subjectCodes, minPercent: 30, minCount: 6 - assumedPassCount},
    {subjectCodes: selectTeachingLanguages(subjectCodes), minPercent: 30, minCount: 1},
  );
  return conditions;
}

export function isPassConditionMet(condition: PassCondition, marks: readonly Mark[]): boolean {
  const passedMarks = marks.filter(
    mark =>
      mark.percent >= condition.minPercent && condition.subjectCodes.includes(mark.subjectCode),
  );
  return passedMarks.length >= condition.minCount;
}

export function getPassType(marks: readonly Mark[]): PassType {
  const highestPassType = PASS_TYPES_DESCENDING.find(passType =>
    listPassConditions(passType, marks).every(condition => isPassConditionMet(condition, marks)),
  );
  return highestPassType ?? 'none';
}
