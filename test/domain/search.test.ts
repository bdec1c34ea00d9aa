import type {CatalogueResponse, RecordKind} from '../../src/api/types';
import {applyCatalogueDelta, getRecordTitle, indexCatalogue} from '../../src/domain/catalogue';
import {searchCatalogue, searchRecords} from '../../src/domain/search';
import {buildCareer, buildCatalogueResponse, buildCourse} from '../factories/catalogue';
import {loadStarterCatalogue} from '../factories/starterCatalogue';

function buildCatalogue(records: Partial<CatalogueResponse>) {
  return indexCatalogue(applyCatalogueDelta(null, buildCatalogueResponse(records)));
}

function searchCourseNames(names: string[], query: string) {
  const catalogue = buildCatalogue({courses: names.map(name => buildCourse({name}))});
  return searchRecords(catalogue, 'course', query).map(course => course.name);
}

describe('searchRecords', () => {
  it.each([
    ['case', 'NURSING', 'Bachelor of Nursing'],
    ['accents in the record', 'francais', 'BA Français'],
    ['accents in the query', 'éngineering', 'Diploma in Engineering'],
    ['word order', 'engineering civil', 'Civil Engineering'],
    ['dots', 'b.com', 'BCom Accounting'],
    ['a space in a degree name', 'b com', 'BCom Accounting'],
    ['stop words', 'courses in nursing', 'Bachelor of Nursing'],
    ['regular expression syntax', 'nc(v', 'NC(V) Tourism'],
  ])('ignores %s', (_description, query, name) => {
    expect(searchCourseNames([name, 'Geology'], query)).toEqual([name]);
  });

  it('matches word prefixes, not word endings', () => {
    expect(searchCourseNames(['Diploma in Law', 'Marketing'], 'MA')).toEqual(['Marketing']);
  });

  it('requires every word', () => {
    expect(searchCourseNames(['Civil Law', 'Civil Engineering'], 'civil eng')).toEqual([
      'Civil Engineering',
    ]);
  });

  it('returns every record in title order for a blank query', () => {
    expect(searchCourseNames(['Law', 'Geology'], '  ')).toEqual(['Geology', 'Law']);
  });

  it('matches a short form as a whole word', () => {
    expect(searchCourseNames(['Italian', 'Information Technology'], 'IT')).toEqual([
      'Information Technology',
    ]);
  });

  it('ranks a title match above a keyword match', () => {
    expect(searchCourseNames(['Botany', 'Food Science'], 'science')).toEqual([
      'Food Science',
      'Botany',
    ]);
  });

  it('ranks the shorter of two matching titles first', () => {
    expect(searchCourseNames(['Applied Psychology', 'Psychology'], 'psych')).toEqual([
      'Psychology',
      'Applied Psychology',
    ]);
  });

  it.each([
    'psycology',
    'psychollogy',
    'psychalogy',
    'pyschology',
    'sychology',
    'spychology',
    'bsychology',
    'apsychology',
  ])('corrects the typo in "%s"', query => {
    expect(searchCourseNames(['Psychology', 'Geology'], query)).toEqual(['Psychology']);
  });

  it('corrects no typo when the query has a match', () => {
    expect(searchCourseNames(['Mining', 'Dining'], 'mining')).toEqual(['Mining']);
  });

  it('does not correct two typos in one word', () => {
    expect(searchCourseNames(['Psychology'], 'sycology')).toEqual([]);
  });
});

describe('searchCatalogue', () => {
  it('corrects no typo in one kind when another kind has a match', () => {
    const catalogue = buildCatalogue({
      careers: [buildCareer({title: 'Mining Engineer'})],
      courses: [buildCourse({name: 'Fine Dining'})],
    });

    expect(searchCatalogue(catalogue, 'mining')).toMatchObject({
      career: [{title: 'Mining Engineer'}],
      course: [],
    });
  });
});

describe('the starter catalogue', () => {
  const catalogue = buildCatalogue(loadStarterCatalogue());

  it.each<[RecordKind, string, RegExp]>([
    ['institution', 'UJ', /^University of Johannesburg$/],
    ['institution', 'UP', /^University of Pretoria$/],
    ['institution', 'Tuks', /^University of Pretoria$/],
    ['institution', 'Wits', /^University of the Witwatersrand$/],
    ['institution', 'Maties', /^Stellenbosch University$/],
    ['institution', 'mba', /Business School/],
    ['course', 'doctor', /MBChB|Bachelor of Medicine/],
    ['course', 'law', /LLB|Bachelor of Laws/],
    ['course', 'maths', /Mathematic/],
    ['course', 'physio', /Physiotherapy/],
    ['course', 'civil engineering degree', /^B.*Civil/],
    ['course', 'bcom accounting uj', /^BCom Accounting$/],
    ['career', 'programmer', /Software/],
  ])('ranks the expected %s first for "%s"', (kind, query, expectedTitle) => {
    expect(getRecordTitle(searchRecords(catalogue, kind, query)[0]!)).toMatch(expectedTitle);
  });
});
