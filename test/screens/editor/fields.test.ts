import openapi from '../../../server/openapi.json';
import type {RecordKind} from '../../../src/api/types';
import {createI18n} from '../../../src/i18n';
import {listFields} from '../../../src/screens/editor/fields/definitions';
import {findInputError, formatServerError} from '../../../src/screens/editor/fields/errorMessages';
import {buildFormValues, buildRecordFields} from '../../../src/screens/editor/fields/formValues';
import {parseDecimal, parseInteger} from '../../../src/screens/editor/fields/numberText';
import {diffLines, formatValueLines} from '../../../src/screens/editor/fields/valueText';
import {
  buildBursary,
  buildCareer,
  buildCourse,
  buildInstitution,
  buildResource,
} from '../../factories/catalogue';

interface JsonSchema {
  $ref?: string;
  type?: string;
  const?: string;
  enum?: string[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  maxLength?: number;
  maximum?: number;
  minItems?: number;
}

const {t} = createI18n();
const schemas = openapi.components.schemas as unknown as Record<string, JsonSchema>;

function getField(kind: RecordKind, name: string) {
  return listFields(kind).find(field => field.name === name)!;
}

function listEnumValues({$ref, items, anyOf, ...schema}: JsonSchema): string[] {
  const children = $ref ? [schemas[$ref.split('/').pop()!]!] : items ? [items] : anyOf;
  return children?.flatMap(listEnumValues) ?? schema.enum ?? (schema.const ? [schema.const] : []);
}

describe.each([
  ['career', 'CareerFields', buildCareer({interestRatings: [1, 2.5, 3, 4, 5, 6.33]})],
  [
    'institution',
    'InstitutionFields',
    buildInstitution({applicationFeeZar: 0, closesOn: '2027-09-30'}),
  ],
  [
    'course',
    'CourseFields',
    buildCourse({
      minAps: 30.4,
      requiredSubjects: [{anyOf: [{subjectCode: 'MATH', minLevel: 5, minPercent: 65}]}],
    }),
  ],
  ['bursary', 'BursaryFields', buildBursary({documents: ['ID copy', 'Results']})],
  ['resource', 'ResourceFields', buildResource()],
] as const)('the %s form', (kind, schemaName, record) => {
  const properties = schemas[schemaName]!.properties!;
  const fields = listFields(kind);

  it('has exactly the fields of the API', () => {
    expect(fields.map(field => field.name).sort()).toEqual(Object.keys(properties).sort());
  });

  it('offers exactly the enum values of the API', () => {
    for (const {name, listOptions} of fields) {
      const values = listOptions?.(t).map(option => option.value) ?? [];
      expect([name, values.sort()]).toEqual([name, listEnumValues(properties[name]!).sort()]);
    }
  });

  it('names the limits of the API', () => {
    for (const {name, maxLength, maximum} of fields) {
      const schema = properties[name]!.anyOf?.[0] ?? properties[name]!;
      expect([name, maxLength, maximum]).toEqual([
        name,
        (schema.items ?? schema).maxLength,
        schema.maximum,
      ]);
    }
  });

  it('requires the fields that the API refuses empty', () => {
    for (const {name, isRequired = false} of fields) {
      const {type, anyOf, minItems} = properties[name]!;
      const acceptsEmpty =
        anyOf !== undefined || type === 'boolean' || (type === 'array' && !minItems);
      expect([name, isRequired]).toEqual([name, !acceptsEmpty]);
    }
  });

  it('submits an unedited record unchanged', () => {
    expect(record).toMatchObject(buildRecordFields(kind, buildFormValues(kind, record)));
  });
});

it.each([
  ['25000', 25_000],
  ['25 000', 25_000],
  ['R1\u00a0250\u00a0000', 1_250_000],
  ['25,000', 25_000],
  [' r 250,00 ', 250],
  ['65%', 65],
  ['0', 0],
  ['25.000', null],
  ['250,50', null],
  ['25k', null],
  ['20 30', null],
  ['-5', null],
])('parseInteger(%j) is %j', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

it.each([
  ['30,4', 30.4],
  ['30.4', 30.4],
  [',5', 0.5],
  ['65 %', 65],
  ['3 4', null],
  ['3-4', null],
  ['1e3', null],
])('parseDecimal(%j) is %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('refuses interest ratings of which one is empty', () => {
  const ratings = ['1', '2', '', '4', '5', '6'];

  expect(findInputError(getField('career', 'interestRatings'), ratings, t)).toBe(
    'Give each interest a number from 1 to 7.',
  );
});

it.each([
  ['course', 'minAps', 'score_above_maximum', 'Enter 42 or less.'],
  ['course', 'minAps', 'greater_than', 'This number is too small.'],
  ['course', 'durationYears', 'less_than_equal', 'Enter 10 or less.'],
  ['course', 'opensOn', 'greater_than_equal', 'Choose a date from 2000 to 2099.'],
  [
    'course',
    'institutionId',
    'draft_reference',
    'That institution is still a draft. Publish it first.',
  ],
  ['course', 'name', 'string_too_long', 'Use 200 characters or fewer.'],
  ['career', 'interestCodes', 'too_long', 'Keep to 3 or fewer.'],
  ['bursary', 'url', 'string_pattern_mismatch', 'Enter a full link that starts with https://'],
  ['bursary', 'title', 'value_error', "This wasn't accepted. Check it and try again."],
] as const)('explains the server error of %s.%s: %s', (kind, name, errorType, expected) => {
  expect(
    formatServerError(errorType, getField(kind, name), {scoringMethod: 'standard_aps'}, t),
  ).toBe(expected);
});

it.each<[RecordKind, string, Parameters<typeof formatValueLines>[1], string[]]>([
  ['course', 'closesOn', '2027-09-30', ['30 Sep 2027']],
  ['course', 'qualType', 'higherCertificate', ['Higher certificate']],
  ['course', 'conditions', ['nbt', 'selection_step'], ['NBT, Selection step']],
  ['course', 'conditions', [], []],
  ['course', 'needsConfirmation', false, ['No']],
  [
    'course',
    'requiredSubjects',
    [
      {
        anyOf: [
          {subjectCode: 'MATH', minLevel: 5, minPercent: 65},
          {subjectCode: 'ENG_HL', minLevel: 4},
        ],
      },
    ],
    ['Mathematics (65%) or English Home Language (Level 4)'],
  ],
  ['institution', 'applicationFeeZar', 0, ['R0']],
  ['institution', 'attachment', {id: '1', fileName: 'a.pdf', sizeBytes: 2000}, ['a.pdf · 2 KB']],
])('formats a value of %s.%s', (kind, name, value, expected) => {
  expect(formatValueLines(getField(kind, name), value, t)).toEqual(expected);
});

describe('diffLines', () => {
  it('leaves out shared lines', () => {
    expect(diffLines(['a', 'b'], ['a', 'c'])).toEqual({
      oldLines: ['b'],
      newLines: ['c'],
      isPartial: true,
    });
  });

  it('keeps both values whole when only the order changed', () => {
    expect(diffLines(['a', 'b'], ['b', 'a'])).toEqual({
      oldLines: ['a', 'b'],
      newLines: ['b', 'a'],
      isPartial: false,
    });
  });
});
