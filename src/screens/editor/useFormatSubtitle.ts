import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../../context/CatalogueContext';
import {findRecord} from '../../domain/catalogue';
import {joinDetails} from '../../i18n/format';

/**
 * Returns a function that prefixes a published institution's subtitle with its type, because a
 * private institution and its MBA school can share a name and a city.
 */
export function useFormatSubtitle(): (record: {id: string; subtitle?: string}) => string {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  return ({id, subtitle}) => {
    const type = catalogue && findRecord(catalogue, 'institution', id)?.type;
    return joinDetails(type && t(`catalogue.institutionTypes.${type}`), subtitle);
  };
}
