import type {TFunction} from 'i18next';

import type {AppPage} from './AppPage';

/** Opens a record from the Explore tab. `institutionName` tells courses of one name apart. */
export async function openExploreRecord(
  app: AppPage,
  t: TFunction,
  kind: 'course' | 'institution',
  name: string,
  institutionName = '',
): Promise<void> {
  await app.selectOption(t(`catalogue.kinds.${kind}`));
  await app.enterText(t(`explore.search.${kind}`), `${name} ${institutionName}`);
  await app.page
    .getByRole('button')
    .filter({hasText: name})
    .filter({hasText: institutionName})
    .first()
    .click();
}
