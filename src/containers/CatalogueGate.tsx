import type {ReactNode} from 'react';

import {ScrollBody} from '../components/ScrollBody';
import {useCatalogue} from '../context/CatalogueContext';
import type {Catalogue} from '../domain/catalogue';
import {CatalogueUnavailable} from './CatalogueUnavailable';

/** The body of a screen that needs the catalogue, with its loading, offline and error states. */
export function CatalogueGate({
  children,
}: {
  children: (catalogue: Catalogue) => ReactNode;
}): ReactNode {
  const catalogue = useCatalogue();
  return catalogue ? (
    children(catalogue)
  ) : (
    <ScrollBody>
      <CatalogueUnavailable />
    </ScrollBody>
  );
}
