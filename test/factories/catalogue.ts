// Valid catalogue records, so that a test states only the values that matter.
import {randomUUID} from 'node:crypto';

import type {
  Bursary,
  Career,
  CatalogueResponse,
  Course,
  Institution,
  Resource,
} from '../../src/api/types';

const UPDATED_AT = '2027-01-01T00:00:00Z';
const UNDATED_WINDOW = {opensOn: null, closesOn: null, needsConfirmation: false};

function buildCommonFields() {
  return {id: randomUUID(), updatedAt: UPDATED_AT, sourceNote: '2027 prospectus, page 1'};
}

export function buildInstitution(overrides: Partial<Institution> = {}): Institution {
  return {
    ...buildCommonFields(),
    ...UNDATED_WINDOW,
    name: 'Karoo University',
    shortName: 'KU',
    type: 'university',
    province: 'Northern Cape',
    country: 'South Africa',
    city: null,
    website: null,
    applicationUrl: null,
    applicationChannel: null,
    applicationFeeZar: null,
    registrationNumber: null,
    scoringMethod: 'standard_aps',
    guide: '<p>Apply online.</p>',
    attachment: null,
    ...overrides,
  };
}

/** The institution of a course, and of a catalogue, that names no other. */
export const DEFAULT_INSTITUTION = buildInstitution();

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    ...buildCommonFields(),
    ...UNDATED_WINDOW,
    institutionId: DEFAULT_INSTITUTION.id,
    name: 'Bachelor of Science',
    qualType: 'degree',
    field: 'science',
    qualificationCode: null,
    durationYears: 3,
    scoringMethod: 'standard_aps',
    minAps: 24,
    minApsWithMathsLiteracy: null,
    minApsWithTechnicalMaths: null,
    requiredSubjects: [],
    conditions: [],
    entryRequirements: null,
    ...overrides,
  };
}

export function buildCareer(overrides: Partial<Career> = {}): Career {
  return {
    ...buildCommonFields(),
    title: 'Geologist',
    field: 'science',
    summary: 'Studies rocks to find minerals and water.',
    tasks: 'Map rock layers\nTest samples',
    schoolSubjects: null,
    qualifications: 'A BSc in Geology.',
    registration: null,
    salaryMinZar: 20_000,
    salaryMaxZar: 60_000,
    demand: 'medium',
    isDemandEstimate: true,
    interestCodes: ['I', 'R', 'C'],
    interestRatings: [5, 7, 2, 1, 2, 4],
    courseIds: [],
    ...overrides,
  };
}

export function buildBursary(overrides: Partial<Bursary> = {}): Bursary {
  return {
    ...buildCommonFields(),
    ...UNDATED_WINDOW,
    title: 'Karoo Bursary',
    funder: 'Karoo Trust',
    fields: ['any'],
    studyLevels: ['undergraduate'],
    valueText: null,
    eligibility: null,
    documents: [],
    minAveragePercent: null,
    householdIncomeMaxZar: null,
    url: null,
    isListingUrl: false,
    isFeatured: false,
    attachment: null,
    ...overrides,
  };
}

export function buildResource(overrides: Partial<Resource> = {}): Resource {
  return {
    ...buildCommonFields(),
    title: 'Pass types',
    summary: 'What each pass lets you study.',
    topic: 'matric',
    audience: ['learner'],
    body: '<p>There are three.</p>',
    ...overrides,
  };
}

export function buildCatalogueResponse(
  overrides: Partial<CatalogueResponse> = {},
): CatalogueResponse {
  return {
    careers: [],
    institutions: [DEFAULT_INSTITUTION],
    courses: [],
    bursaries: [],
    resources: [],
    retiredRecords: [],
    nextCursor: UPDATED_AT,
    datasetId: '6f1d2c3b-0000-4000-8000-000000000001',
    ...overrides,
  };
}
