import type {CatalogueStub, StubRoutes} from '../types';

export interface EditorStub {
  routes: StubRoutes;
}

export function createEditorStub(_catalogue: CatalogueStub): EditorStub {
  return {routes: {}};
}
