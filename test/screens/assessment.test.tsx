import {fireEvent, screen} from '@testing-library/react-native';

import {buildCareer} from '../factories/catalogue';
import {buildRunAction} from '../factories/guidance';
import {renderApp, type RenderOptions} from '../support/renderApp';
import {pressButton, selectOption} from '../support/userActions';

const INVESTIGATIVE_ANSWERS = [4, 5, 1, 1, 2, 3];
const INVESTIGATIVE_TITLE = 'Investigating, Building and Organising';
const SOCIAL_ANSWERS = [1, 1, 4, 5, 3, 1];

async function openAssessment(options: RenderOptions = {}) {
  const context = await renderApp({catalogue: {careers: [buildCareer()]}, ...options});
  await pressButton('Discover You');
  return context;
}

it('records one answer for a double tap', async () => {
  await openAssessment();
  await pressButton('Start');

  fireEvent.press(screen.getByRole('radio', {name: "I'd love it"}));
  fireEvent.press(screen.getByRole('radio', {name: "I'd love it"}));
  await screen.findByText('Question 2 of 30');
  await pressButton('Finish later');

  expect(screen.getByText('1 of 30 questions answered')).toBeVisible();
});

it('shows the stored answer of the previous question', async () => {
  await openAssessment({actions: [buildRunAction(INVESTIGATIVE_ANSWERS, 2)]});
  await pressButton('Continue at question 3');

  await pressButton('Previous question');

  expect(screen.getByRole('radio', {name: "I'd love it"})).toBeChecked();
});

it('starts again from the first question after a confirmation', async () => {
  await openAssessment({actions: [buildRunAction(INVESTIGATIVE_ANSWERS, 12)]});

  await pressButton('Start again');
  await pressButton('Clear my answers');

  expect(screen.getByText('Question 1 of 30')).toBeVisible();
});

it('says why a career matches', async () => {
  await openAssessment({actions: [buildRunAction([1, 5, 4, 1, 1, 3])]});

  expect(await screen.findByText('Uses Investigating and Organising')).toBeVisible();
});

it('keeps the last result during a retake', async () => {
  await openAssessment({actions: [buildRunAction(INVESTIGATIVE_ANSWERS)]});

  await pressButton('Retake');
  await selectOption("I'd hate it");
  await screen.findByText('Question 2 of 30');
  await pressButton('Finish later');

  expect(screen.getByRole('heading', {name: INVESTIGATIVE_TITLE})).toBeVisible();
});

it('replaces the result when a retake is complete', async () => {
  await openAssessment({
    actions: [buildRunAction(INVESTIGATIVE_ANSWERS), buildRunAction(SOCIAL_ANSWERS, 29)],
  });

  await pressButton('Continue at question 30');
  await selectOption('Not at all');

  expect(await screen.findByText('Helping, Creating and Leading')).toBeVisible();
});

it('says that no interest stands out when all scores are equal', async () => {
  await openAssessment({actions: [buildRunAction([3, 3, 3, 3, 3, 3])]});

  expect(screen.getByText('No interest stands out yet')).toBeVisible();
});

it('shows the interests offline without a catalogue', async () => {
  await openAssessment({
    actions: [buildRunAction(INVESTIGATIVE_ANSWERS)],
    isOnline: false,
    isCatalogueCached: false,
  });

  expect(await screen.findByText('Connect once to get started')).toBeVisible();
  expect(screen.getByText(INVESTIGATIVE_TITLE)).toBeVisible();
});

it('shares the interests and careers', async () => {
  const {services} = await openAssessment({actions: [buildRunAction(INVESTIGATIVE_ANSWERS)]});
  await screen.findByText('Geologist');

  await pressButton('Share');

  expect(services.shareSheet.messages).toEqual([
    `My top interests on Tsela are ${INVESTIGATIVE_TITLE}.\n\n*Careers that match me:*\n• Geologist`,
  ]);
});
