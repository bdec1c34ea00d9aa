import {setUseProfileInAdvisor} from '../../src/store/advisor';
import {saveReflection} from '../../src/store/reflections';
import {createRowId} from '../../src/store/rowSlice';
import {saveItem} from '../../src/store/savedItems';
import {buildExchangeActions} from '../../test/factories/chat';
import {TYPICAL_MARKS} from '../../test/factories/marks';
import {expect, test} from '../support/fixtures';

test('the server accepts a summary request with every field at its limit', async ({app}) => {
  const answer = 'I enjoy mentoring. '.repeat(300).slice(0, 5000);
  await app.openApp({
    profile: {role: 'professional', grade: null},
    marks: TYPICAL_MARKS,
    actions: [
      setUseProfileInAdvisor(true),
      saveReflection({
        id: createRowId(),
        step1: answer,
        step2: answer,
        step3: answer,
        step4: answer,
        step5: answer,
      }),
      ...Array.from({length: 51}, () =>
        saveItem({kind: 'course', refId: createRowId(), title: 'Course'}),
      ),
      ...Array.from({length: 6}, () =>
        buildExchangeActions('🎓'.repeat(1000), answer.slice(0, 4000)),
      ).flat(),
    ],
  });

  await app.pressButton('Reflection');
  await app.pressButton('Summarise');

  await expect(app.findText(/^29 messages left today/)).toBeVisible();
  await expect(app.findText('With your reflection answers')).toBeInViewport();
});
