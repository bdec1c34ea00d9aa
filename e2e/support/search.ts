import type {TFunction} from 'i18next';

import type {AppPage} from './AppPage';

/** Opens the record titled `title` through the search on Home. */
export async function openSearchResult(app: AppPage, t: TFunction, title: string): Promise<void> {
  await app.pressButton(t('home.search'));
  await app.enterText(t('home.search'), title);
  await app.pressCard(title);
}

export async function scrollToHeading(app: AppPage, name: string): Promise<void> {
  await app.findByRole('heading', name).evaluate(heading => heading.scrollIntoView());
}
