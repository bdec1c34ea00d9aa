import type {CatalogueStub, StubRoutes} from '../types';

export interface AccountsStub {
  routes: StubRoutes;
}

export function createAccountsStub(_catalogue: CatalogueStub): AccountsStub {
  return {routes: {}};
}
