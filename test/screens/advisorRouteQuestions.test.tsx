import {screen} from '@testing-library/react-native';

import {saveReflection} from '../../src/store/reflections';
import {buildCareer} from '../factories/catalogue';
import {openAdvisor, sendMessage} from '../support/advisor';
import {renderApp} from '../support/renderApp';
import {enterText, openTab, pressButton, selectOption, setOnline} from '../support/userActions';

describe('a question from Career detail', () => {
  const career = buildCareer({title: 'Geologist'});
  const catalogue = {careers: [career]};
  const expectedRequest = {
    message: expect.stringContaining('Geologist'),
    record: {kind: 'career', id: career.id},
  };

  async function askAboutCareer() {
    await openTab('Explore');
    await selectOption('Careers');
    await pressButton('Geologist');
    await pressButton('Ask the advisor about this career');
  }

  it('is sent once, with the career as its record', async () => {
    const {api} = await renderApp({catalogue});
    await askAboutCareer();
    await screen.findByText(api.advisor.reply);

    await openTab('Home');
    await openTab('Advisor');

    expect(screen.getAllByText(/^Tell me about this career/)).toHaveLength(1);
    expect(api.advisor.requests).toMatchObject([expectedRequest]);
  });

  it('waits in the chat for a retry when the phone is offline', async () => {
    const context = await renderApp({catalogue, isOnline: false});
    await askAboutCareer();

    await setOnline(context, true);
    await pressButton('Try again');

    await screen.findByText(context.api.advisor.reply);
    expect(context.api.advisor.requests).toMatchObject([expectedRequest]);
  });

  it('leaves the draft unchanged', async () => {
    await openAdvisor({catalogue, isOnline: false});
    await enterText('Your question', 'Half a question');

    await askAboutCareer();

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Half a question');
  });
});

describe('a reflection summary', () => {
  const answer = 'a'.repeat(5000);
  const answers = {step1: answer, step2: answer, step3: answer, step4: answer, step5: answer};

  async function summariseReflection() {
    const {api} = await renderApp({
      profile: {role: 'professional', grade: null},
      actions: [saveReflection({id: 'reflection-id', ...answers})],
    });
    await pressButton('Reflection');
    await pressButton('Summarise');
    await screen.findByText(api.advisor.reply);
    return api.advisor.requests;
  }

  it('sends five full answers in their own field', async () => {
    const requests = await summariseReflection();

    expect(requests[0]?.reflection).toEqual(answers);
  });

  it('sends neither the answers nor the summary with a follow-up', async () => {
    const requests = await summariseReflection();

    await sendMessage();

    await screen.findByText(/^28 messages left today/);
    expect(requests[1]).not.toHaveProperty('reflection');
    expect(requests[1]?.history).toEqual([]);
  });
});
