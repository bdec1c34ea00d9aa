// The fields of each record kind. Forms, the change log and the import preview all read them.
import type {RecordKind} from '../../../api/types';
import {
  listFieldOptions,
  listInstitutionTypeOptions,
  listProvinceOptions,
  listQualificationOptions,
  listStudyLevelOptions,
  listTopicOptions,
} from '../../../i18n/filterOptions';
import {
  listBursaryFieldOptions,
  listChannelOptions,
  listConditionOptions,
  listDemandOptions,
  listInterestOptions,
  listRoleOptions,
  listScoringMethodOptions,
} from './options';
import type {FieldDefinition, FieldName, FormSection} from './types';

const CODE = {type: 'text', maxLength: 40} as const;
const NAME = {type: 'text', maxLength: 200} as const;
const WEB_URL = {type: 'url', maxLength: 500} as const;
const PARAGRAPH = {type: 'paragraph', maxLength: 2_000} as const;
const MARKDOWN = {type: 'markdown', maxLength: 30_000, hintKey: 'editor.hints.markdown'} as const;
const RAND_AMOUNT = {type: 'rand', maximum: 100_000_000} as const;
const REQUIRED_SELECT = {type: 'select', isRequired: true} as const;

const TITLE = {name: 'title', ...NAME, isRequired: true} as const;
const SUMMARY = {name: 'summary', ...PARAGRAPH, isRequired: true} as const;
const STUDY_FIELD = {name: 'field', ...REQUIRED_SELECT, listOptions: listFieldOptions} as const;
const OPENS_ON = {name: 'opensOn', type: 'date'} as const;
const CLOSES_ON = {name: 'closesOn', type: 'date'} as const;

const SOURCE_SECTION: FormSection<'sourceNote'> = {
  titleKey: 'editor.sections.source',
  fields: [{name: 'sourceNote', ...PARAGRAPH, isRequired: true}],
};

const CONFIRMABLE_SOURCE_SECTION: FormSection<'sourceNote' | 'needsConfirmation'> = {
  ...SOURCE_SECTION,
  fields: [...SOURCE_SECTION.fields, {name: 'needsConfirmation', type: 'boolean'}],
};

const INSTITUTION_SECTIONS: FormSection<FieldName<'institution'>>[] = [
  {
    titleKey: 'editor.sections.basics',
    fields: [
      {name: 'name', ...NAME, isRequired: true},
      {name: 'shortName', ...CODE},
      {name: 'type', ...REQUIRED_SELECT, listOptions: listInstitutionTypeOptions},
    ],
  },
  {
    titleKey: 'catalogue.window.title',
    fields: [
      OPENS_ON,
      CLOSES_ON,
      {name: 'applicationChannel', type: 'select', listOptions: listChannelOptions},
      {name: 'applicationUrl', ...WEB_URL},
      {name: 'applicationFeeZar', ...RAND_AMOUNT},
      {name: 'scoringMethod', type: 'select', listOptions: listScoringMethodOptions},
    ],
  },
  {
    titleKey: 'editor.sections.location',
    fields: [
      {name: 'country', ...NAME, isRequired: true, defaultValue: 'South Africa'},
      {name: 'city', ...NAME},
      {name: 'province', type: 'select', listOptions: listProvinceOptions},
    ],
  },
  {
    titleKey: 'editor.sections.details',
    fields: [
      {name: 'website', ...WEB_URL},
      {name: 'registrationNumber', ...CODE},
      {name: 'guide', ...MARKDOWN, isRequired: true},
    ],
  },
  CONFIRMABLE_SOURCE_SECTION,
];

const COURSE_SECTIONS: FormSection<FieldName<'course'>>[] = [
  {
    titleKey: 'editor.sections.basics',
    fields: [
      {name: 'name', ...NAME, isRequired: true},
      {name: 'institutionId', type: 'institution', isRequired: true},
      {name: 'qualType', ...REQUIRED_SELECT, listOptions: listQualificationOptions},
      STUDY_FIELD,
      {name: 'qualificationCode', ...CODE},
      {name: 'durationYears', type: 'decimal', maximum: 10},
    ],
  },
  {
    titleKey: 'catalogue.window.title',
    fields: [OPENS_ON, {...CLOSES_ON, hintKey: 'editor.hints.courseDates'}],
  },
  {
    titleKey: 'editor.sections.admission',
    fields: [
      // No default: a minimum on the wrong scale gives a wrong "You qualify".
      {name: 'scoringMethod', ...REQUIRED_SELECT, listOptions: listScoringMethodOptions},
      {name: 'minAps', type: 'decimal'},
      {name: 'minApsWithMathsLiteracy', type: 'decimal'},
      {name: 'minApsWithTechnicalMaths', type: 'decimal'},
      {
        name: 'requiredSubjects',
        type: 'subjectGroups',
        maxItems: 20,
        hintKey: 'editor.subjects.hint',
      },
      {
        name: 'conditions',
        type: 'multiSelect',
        listOptions: listConditionOptions,
        hintKey: 'editor.hints.conditions',
      },
      {name: 'entryRequirements', ...PARAGRAPH},
    ],
  },
  CONFIRMABLE_SOURCE_SECTION,
];

const CAREER_SECTIONS: FormSection<FieldName<'career'>>[] = [
  {
    titleKey: 'editor.sections.basics',
    fields: [
      TITLE,
      STUDY_FIELD,
      SUMMARY,
      {name: 'tasks', ...PARAGRAPH, isRequired: true, hintKey: 'editor.hints.lines'},
    ],
  },
  {
    titleKey: 'editor.sections.salary',
    fields: [
      {name: 'salaryMinZar', ...RAND_AMOUNT, isRequired: true},
      {name: 'salaryMaxZar', ...RAND_AMOUNT, isRequired: true},
      {name: 'demand', ...REQUIRED_SELECT, listOptions: listDemandOptions},
      {name: 'isDemandEstimate', type: 'boolean', defaultValue: true},
    ],
  },
  {
    titleKey: 'editor.sections.interests',
    fields: [
      {
        name: 'interestCodes',
        type: 'multiSelect',
        isRequired: true,
        isOrdered: true,
        maxItems: 3,
        listOptions: listInterestOptions,
        hintKey: 'editor.hints.interestCodes',
      },
      {name: 'interestRatings', type: 'interestRatings', isRequired: true},
    ],
  },
  {
    titleKey: 'editor.sections.study',
    fields: [
      {name: 'schoolSubjects', ...PARAGRAPH},
      {name: 'qualifications', ...PARAGRAPH, isRequired: true},
      {name: 'registration', ...PARAGRAPH},
      {name: 'courseIds', type: 'courses', maxItems: 300},
    ],
  },
  SOURCE_SECTION,
];

const BURSARY_SECTIONS: FormSection<FieldName<'bursary'>>[] = [
  {
    titleKey: 'editor.sections.basics',
    fields: [
      TITLE,
      {name: 'funder', ...NAME, isRequired: true},
      {name: 'isFeatured', type: 'boolean'},
    ],
  },
  {
    titleKey: 'catalogue.window.title',
    fields: [
      OPENS_ON,
      CLOSES_ON,
      {name: 'url', ...WEB_URL},
      {name: 'isListingUrl', type: 'boolean'},
      {
        name: 'documents',
        type: 'lines',
        maxLength: 200,
        maxItems: 30,
        hintKey: 'editor.hints.lines',
      },
    ],
  },
  {
    titleKey: 'editor.sections.details',
    fields: [
      {name: 'valueText', ...PARAGRAPH},
      {name: 'fields', type: 'multiSelect', isRequired: true, listOptions: listBursaryFieldOptions},
      {name: 'studyLevels', type: 'multiSelect', listOptions: listStudyLevelOptions},
      {name: 'minAveragePercent', type: 'integer', maximum: 100},
      {name: 'householdIncomeMaxZar', ...RAND_AMOUNT},
      {name: 'eligibility', ...PARAGRAPH, hintKey: 'editor.hints.lines'},
    ],
  },
  CONFIRMABLE_SOURCE_SECTION,
];

const RESOURCE_SECTIONS: FormSection<FieldName<'resource'>>[] = [
  {
    titleKey: 'editor.sections.basics',
    fields: [
      TITLE,
      SUMMARY,
      {name: 'topic', ...REQUIRED_SELECT, listOptions: listTopicOptions},
      {name: 'audience', type: 'multiSelect', isRequired: true, listOptions: listRoleOptions},
    ],
  },
  {titleKey: 'editor.sections.details', fields: [{name: 'body', ...MARKDOWN, isRequired: true}]},
  SOURCE_SECTION,
];

export const FORM_SECTIONS: Record<RecordKind, FormSection[]> = {
  institution: INSTITUTION_SECTIONS,
  course: COURSE_SECTIONS,
  career: CAREER_SECTIONS,
  bursary: BURSARY_SECTIONS,
  resource: RESOURCE_SECTIONS,
};

/** Returns the fields of `kind` in the order of its form. */
export function listFields(kind: RecordKind): FieldDefinition[] {
  return FORM_SECTIONS[kind].flatMap(section => section.fields);
}
