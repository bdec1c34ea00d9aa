import {TYPICAL_MARKS} from '../../test/factories/marks';
import {test} from '../support/fixtures';
import {openSearchResult, scrollToHeading} from '../support/search';

test('career', async ({app, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await openSearchResult(app, t, 'Civil Engineer');
  await captureScreen('career-detail');
  await scrollToHeading(app, t('careers.route.title'));
  await captureScreen('career-route');
  await scrollToHeading(app, t('careers.funding.title'));
  await captureScreen('career-funding');
});

test('career without courses', async ({app, t, captureScreen}) => {
  await app.openApp({profile: {role: 'graduate', grade: null}});
  await openSearchResult(app, t, 'Train Driver');
  await scrollToHeading(app, t('careers.courses.title'));
  await captureScreen('career-no-courses');
});
