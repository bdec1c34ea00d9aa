import {screen} from '@testing-library/react-native';

import {buildBursary, buildResource} from '../factories/catalogue';
import {buildReflectionAction} from '../factories/guidance';
import {renderApp, restartApp, type RenderOptions, type TestContext} from '../support/renderApp';
import {enterText, openTab, pressButton} from '../support/userActions';

const OVERSIZED_ANSWER = `${'a'.repeat(5_000)} end`;
const TWO_REFLECTIONS = [
  buildReflectionAction({step1: 'Security'}, '2026-06-10T10:00:00Z'),
  buildReflectionAction({step1: 'Freedom'}, '2027-01-05T10:00:00Z'),
];

async function openReflection(options: RenderOptions = {}) {
  const context = await renderApp(options);
  await pressButton('Reflection');
  return context;
}

async function typeFirstAnswer(text: string) {
  const context = await openReflection();
  await pressButton('Start reflecting');
  await enterText('Your answer', text);
  return context;
}

async function reopenFirstStep(context: TestContext) {
  await restartApp(context);
  await pressButton('Reflection');
  await pressButton(/Values/);
}

it('keeps typed text when the app closes mid-step', async () => {
  const context = await typeFirstAnswer('Time with my fam');

  await reopenFirstStep(context);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Time with my fam');
});

it('says how far an answer is over the limit', async () => {
  await typeFirstAnswer(OVERSIZED_ANSWER);

  expect(await screen.findByRole('alert')).toHaveTextContent(/4 characters over the limit/);
});

it('keeps text over the limit after a restart', async () => {
  const context = await typeFirstAnswer(OVERSIZED_ANSWER);

  await reopenFirstStep(context);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(OVERSIZED_ANSWER);
});

it('stores no reflection when nothing is typed', async () => {
  await openReflection();

  await pressButton('Start reflecting');
  await pressButton('Next');
  await pressButton('Finish later');

  expect(screen.getByRole('button', {name: 'Start reflecting'})).toBeVisible();
});

it('removes a reflection whose only answer becomes blank', async () => {
  await typeFirstAnswer('Family');

  await enterText('Your answer', ' \n');
  await pressButton('Finish later');

  expect(screen.getByRole('button', {name: 'Start reflecting'})).toBeVisible();
});

it('stores each step separately', async () => {
  await typeFirstAnswer('Family');

  await pressButton('Next');
  await enterText('Your answer', 'Bookkeeping');
  await pressButton('Previous');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Family');
});

it('shows a new reflection in place of the selected one', async () => {
  await openReflection({actions: TWO_REFLECTIONS});
  await pressButton(/Edited 10 Jun 2026/);

  await pressButton('Start a new reflection');
  await enterText('Your answer', 'Growth');
  await pressButton('Finish later');

  expect(screen.getByText('Growth')).toBeVisible();
});

it('opens an earlier reflection', async () => {
  await openReflection({actions: TWO_REFLECTIONS});

  await pressButton(/Edited 10 Jun 2026/);

  expect(screen.getByText('Security')).toBeVisible();
});

it('deletes only the visible reflection', async () => {
  await openReflection({actions: TWO_REFLECTIONS});

  await pressButton('Delete this reflection');
  await pressButton('Delete');

  expect(screen.queryByText('Freedom')).toBeNull();
  expect(screen.getByText('Security')).toBeVisible();
});

it('lists only the guides for the role', async () => {
  const resources = [
    buildResource({title: 'Choose an MBA', topic: 'careerChange', audience: ['professional']}),
    buildResource({title: 'Plan a gap year', topic: 'gapYear', audience: ['learner']}),
  ];

  await openReflection({
    actions: TWO_REFLECTIONS,
    profile: {role: 'professional', grade: null},
    catalogue: {resources},
  });

  expect(await screen.findByText('Choose an MBA')).toBeVisible();
  expect(screen.queryByText('Plan a gap year')).toBeNull();
});

it('opens Funding without its previous search', async () => {
  await renderApp({actions: TWO_REFLECTIONS, catalogue: {bursaries: [buildBursary()]}});
  await openTab('Funding');
  await enterText('Search bursaries and funders', 'aviation');
  await openTab('Home');
  await pressButton('Reflection');

  await pressButton('Find funding');

  expect(await screen.findByText('1 bursary')).toBeVisible();
});

it('sends the text within the limit to the advisor for a summary', async () => {
  const {api} = await typeFirstAnswer(OVERSIZED_ANSWER);
  await pressButton('Finish later');

  await pressButton('Summarise');
  await screen.findByText(api.advisor.reply);

  expect(api.advisor.requests).toMatchObject([{reflection: {step1: 'a'.repeat(5_000)}}]);
});
