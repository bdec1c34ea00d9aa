import type {Institution, ScoringMethod} from '../api/types';
import {calculateAdmissionScore} from './admissionScore';
import type {Catalogue} from './catalogue';
import type {Mark} from './subjects';

export interface MethodScore {
  method: ScoringMethod;
  score: number;
}

export interface UniversityScore extends MethodScore {
  institution: Institution;
  /** By the methods that only some of the institution's courses use. */
  otherScores: MethodScore[];
}

/** Omits every method whose score marks alone do not determine. */
export function listUniversityScores(
  {institutions, courses}: Pick<Catalogue, 'institutions' | 'courses'>,
  marks: readonly Mark[],
): UniversityScore[] {
  const methodsByInstitutionId: Record<string, Set<ScoringMethod>> = {};
  for (const {institutionId, scoringMethod, minAps} of courses) {
    if (minAps !== null) {
      (methodsByInstitutionId[institutionId] ??= new Set()).add(scoringMethod);
    }
  }

  function calculateMethodScore(method: ScoringMethod): MethodScore | null {
    const score = calculateAdmissionScore(method, marks);
    return score === null ? null : {method, score};
  }

  return institutions
    .filter(({type}) => type === 'university')
    .flatMap(institution => {
      const mainScore =
        institution.scoringMethod && calculateMethodScore(institution.scoringMethod);
      if (!mainScore) {
        return [];
      }
      const otherScores = [...(methodsByInstitutionId[institution.id] ?? [])]
        .filter(method => method !== mainScore.method)
        .flatMap(method => calculateMethodScore(method) ?? []);
      return [{institution, ...mainScore, otherScores}];
    });
}
