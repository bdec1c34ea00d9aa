import {readFileSync} from 'node:fs';

import type {CatalogueResponse} from '../../src/api/types';

/** Reads the real seed as the API sends it. `npm run export:catalogue` writes the file. */
export function loadStarterCatalogue(): CatalogueResponse {
  return JSON.parse(readFileSync('build/catalogue.json', 'utf8'));
}
