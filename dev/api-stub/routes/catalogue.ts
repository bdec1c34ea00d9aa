import type {CatalogueResponse} from '../../../src/api/types';
import {applyCatalogueDelta} from '../../../src/domain/catalogue';
import type {CatalogueStub} from '../types';

const NO_RECORDS = {
  careers: [],
  institutions: [],
  courses: [],
  bursaries: [],
  resources: [],
  retiredRecords: [],
};

export function createCatalogueStub(initialCatalogue: CatalogueResponse): CatalogueStub {
  const deltas = [initialCatalogue];

  function mergeDeltas(since: string | null): CatalogueResponse {
    const {nextCursor, datasetId} = deltas.at(-1)!;
    return deltas
      .filter(delta => since === null || Date.parse(delta.nextCursor) > Date.parse(since))
      .reduce(applyCatalogueDelta, {...NO_RECORDS, nextCursor, datasetId});
  }

  return {
    routes: {'GET /catalogue': ({query}) => ({body: mergeDeltas(query.get('since'))})},
    getSnapshot: () => mergeDeltas(null),
    applyChanges(changes) {
      const {nextCursor, datasetId} = deltas.at(-1)!;
      const laterCursor = new Date(Date.parse(nextCursor) + 1000).toISOString();
      deltas.push({...NO_RECORDS, datasetId, nextCursor: laterCursor, ...changes});
    },
  };
}
