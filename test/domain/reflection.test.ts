import {selectReflectionGuides, splitAnswer} from '../../src/domain/reflection';
import {createAppStore} from '../../src/store';
import {deleteReflection, saveAnswerOverflow} from '../../src/store/reflections';
import {ROLES} from '../../src/theme/appearance';
import {buildReflectionAction} from '../factories/guidance';
import {loadStarterCatalogue} from '../factories/starterCatalogue';

it('splits an answer after 5,000 code points', () => {
  const rowText = '🙂'.repeat(5_000);

  expect(splitAnswer(`${rowText}🙂a`)).toEqual({rowText, overflowText: '🙂a'});
});

it('deletes the overflow text with its reflection', () => {
  const store = createAppStore();
  const {id} = store.dispatch(buildReflectionAction({step1: 'Family'})).payload;
  store.dispatch(saveAnswerOverflow({id, stepName: 'step1', overflowText: 'first'}));

  store.dispatch(deleteReflection(id));

  expect(store.getState().reflections.overflowById).toEqual({});
});

it.each(ROLES)('finds starter guides for the role %s', role => {
  expect(selectReflectionGuides(loadStarterCatalogue().resources, role)).not.toEqual([]);
});
