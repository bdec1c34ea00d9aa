import type {CatalogueStub, StubRoutes} from '../types';

export interface AdvisorStub {
  routes: StubRoutes;
}

export function createAdvisorStub(_catalogue: CatalogueStub): AdvisorStub {
  return {routes: {}};
}
