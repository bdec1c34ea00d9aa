import type {Language, Role, RowData} from '../api/types';

/** What the user has entered so far, including values for roles that they then left. */
export interface ProfileValues {
  role: Role | null;
  grade: number | null;
  childName: string | null;
}

export type ParsedProfile =
  | {profile: RowData<'profile'>; missingField: null}
  | {profile: null; missingField: 'role' | 'grade'};

export function parseProfile(
  {role, grade, childName}: ProfileValues,
  language: Language,
): ParsedProfile {
  if (role === null) {
    return {profile: null, missingField: 'role'};
  }
  if (role === 'learner' && grade === null) {
    return {profile: null, missingField: 'grade'};
  }
  const profile = {
    role,
    language,
    grade: role === 'learner' ? grade : null,
    childName: (role === 'parent' && childName?.trim()) || null,
  };
  return {profile, missingField: null};
}
