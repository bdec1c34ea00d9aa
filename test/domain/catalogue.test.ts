import {applyCatalogueDelta} from '../../src/domain/catalogue';
import {GUIDE_IDS} from '../../src/domain/guideIds';
import {buildCatalogueResponse, buildCourse} from '../factories/catalogue';
import {loadStarterCatalogue} from '../factories/starterCatalogue';

describe('applyCatalogueDelta', () => {
  const course = buildCourse({name: 'Diploma in Nursing'});
  const retiredCourse = {kind: 'course', id: course.id, title: course.name} as const;
  const snapshot = buildCatalogueResponse({courses: [course]});

  it('inserts a new record in title order', () => {
    const addedCourse = buildCourse({name: 'bachelor of Arts'});

    const {courses} = applyCatalogueDelta(
      snapshot,
      buildCatalogueResponse({courses: [addedCourse]}),
    );

    expect(courses).toEqual([addedCourse, course]);
  });

  it('replaces a changed record', () => {
    const changedCourse = {...course, minAps: 40};

    const {courses} = applyCatalogueDelta(
      snapshot,
      buildCatalogueResponse({courses: [changedCourse]}),
    );

    expect(courses).toEqual([changedCourse]);
  });

  it('moves a retired record to retiredRecords', () => {
    const delta = buildCatalogueResponse({retiredRecords: [retiredCourse]});

    expect(applyCatalogueDelta(snapshot, delta)).toMatchObject({
      courses: [],
      retiredRecords: [retiredCourse],
    });
  });

  it('removes a republished record from retiredRecords', () => {
    const retiredSnapshot = buildCatalogueResponse({retiredRecords: [retiredCourse]});

    expect(applyCatalogueDelta(retiredSnapshot, snapshot)).toMatchObject({
      courses: [course],
      retiredRecords: [],
    });
  });
});

it('finds every guide that a screen links to in the starter catalogue', () => {
  const guideIds = loadStarterCatalogue().resources.map(guide => guide.id);

  expect(guideIds).toEqual(expect.arrayContaining(Object.values(GUIDE_IDS)));
});
