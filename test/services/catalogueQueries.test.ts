import {QueryClient} from '@tanstack/react-query';

import {startApiStub, type ApiStub} from '../../dev/api-stub';
import {createApiClient} from '../../src/api/client';
import {loadCatalogueCache} from '../../src/services/catalogue/catalogueCache';
import {createCatalogueQueries} from '../../src/services/catalogue/catalogueQueries';
import {buildCatalogueResponse, buildCourse} from '../factories/catalogue';
import {InMemoryStorage} from '../fakes/InMemoryStorage';

const course = buildCourse();
const changedCourse = {...course, minAps: 40};
const catalogue = buildCatalogueResponse({courses: [course]});

let api: ApiStub;
let storage: InMemoryStorage;

beforeEach(async () => {
  api = await startApiStub(catalogue);
  storage = new InMemoryStorage();
});
afterEach(() => api.close());

/** Returns the refresh function of one launch of the app. */
function createRefreshFunction() {
  const client = createApiClient({
    baseUrl: api.baseUrl,
    getToken: () => null,
    onUnauthorized: jest.fn(),
  });
  const queryClient = new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
  const {refreshQuery} = createCatalogueQueries(client, storage);
  return () => queryClient.fetchQuery({...refreshQuery, staleTime: 0});
}

const getSentCursors = () => api.requests.map(request => request.query.get('since'));
const loadStoredCourses = async () => (await loadCatalogueCache(storage))?.catalogue.courses;

it('requests only the changes after the stored cursor', async () => {
  await createRefreshFunction()();

  await createRefreshFunction()();

  expect(getSentCursors()).toEqual([null, catalogue.nextCursor]);
});

it('stores a changed record', async () => {
  const refreshCatalogue = createRefreshFunction();
  await refreshCatalogue();
  api.catalogue.applyChanges({courses: [changedCourse]});

  await refreshCatalogue();

  expect(await loadStoredCourses()).toEqual([changedCourse]);
});

it('stores text outside ASCII unchanged', async () => {
  const accentedCourse = {...course, name: 'Ingenieurswese ë N4–N6 \\ 🎓'};
  api.catalogue.applyChanges({courses: [accentedCourse]});

  await createRefreshFunction()();

  expect(await loadStoredCourses()).toEqual([accentedCourse]);
});

it('writes no record when nothing changed', async () => {
  await createRefreshFunction()();
  const setMany = jest.spyOn(storage, 'setMany');

  await createRefreshFunction()();

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    'refreshedAt',
    'refreshedAt/0',
  ]);
});

it('downloads everything again when the cache is damaged', async () => {
  await createRefreshFunction()();
  storage.values.set('snapshot/0', '{"cacheVersion":1,"snap');

  await createRefreshFunction()();

  expect(await loadStoredCourses()).toEqual([course]);
});

it('downloads everything again when the dataset id changes', async () => {
  const refreshCatalogue = createRefreshFunction();
  await refreshCatalogue();
  api.catalogue.applyChanges({datasetId: '6f1d2c3b-0000-4000-8000-000000000002'});

  await refreshCatalogue();

  expect(getSentCursors()).toEqual([null, catalogue.nextCursor, null]);
});

it('stores the catalogue at the next refresh after a failed write', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const refreshCatalogue = createRefreshFunction();
  storage.failsWrites = true;
  await refreshCatalogue();
  storage.failsWrites = false;

  await refreshCatalogue();

  expect(await loadStoredCourses()).toEqual([course]);
});
