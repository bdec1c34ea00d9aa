import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, type StubHandler} from '../../dev/api-stub/types';
import {saveItem} from '../../src/store/savedItems';
import {buildCourse} from '../factories/catalogue';
import {buildExchangeActions} from '../factories/chat';
import {buildMarks} from '../factories/marks';
import {getSendButton, openAdvisor, sendMessage} from '../support/advisor';
import {restartApp, type TestContext} from '../support/renderApp';
import {
  enterText,
  openTab,
  pressButton,
  returnToApp,
  setOnline,
  setSwitch,
} from '../support/userActions';

const COURSE = buildCourse({name: 'BSc Geology', minAps: 24});
const LEARNER_DATA = {
  catalogue: {courses: [COURSE]},
  marks: buildMarks({ENG_HL: 65, AFR_FAL: 65, MATH: 65, PHYS_SCI: 65, GEOG: 65, HIST: 65, LO: 65}),
  actions: [saveItem({kind: 'course', refId: COURSE.id, title: COURSE.name})],
};
const DAILY_LIMIT_MESSAGE = "You've used today's messages. You get more at midnight.";
const RETRY_AT = '2027-01-08T22:00:00Z';

function handleNextRequest({api}: TestContext, handler: StubHandler) {
  api.routes['POST /advisor'] = jest
    .fn(api.routes['POST /advisor'])
    .mockImplementationOnce(handler);
}

const neverRespond: StubHandler = () => new Promise(() => {});

describe('an empty chat', () => {
  it('shows the disclaimer', async () => {
    await openAdvisor();

    expect(screen.getByText(/^AI guidance can be wrong/)).toBeVisible();
  });

  it.each([
    [{role: 'learner', grade: 9}, 'Should I take Mathematics or Maths Literacy?'],
    [{role: 'professional', grade: null}, 'How do I plan a career change?'],
  ] as const)('offers %j the starter question %j', async (profile, question) => {
    const {api} = await openAdvisor({profile});

    await pressButton(question);

    await screen.findByText(api.advisor.reply);
    expect(api.advisor.requests).toMatchObject([{message: question}]);
  });
});

describe('a reply', () => {
  it("shows each record as a card with the app's badge", async () => {
    await openAdvisor(LEARNER_DATA);

    await sendMessage('Can I do BSc Geology?');

    expect(await screen.findByText('You qualify')).toBeVisible();
  });

  it("opens a record's detail from its card", async () => {
    await openAdvisor(LEARNER_DATA);
    await sendMessage('Can I do BSc Geology?');

    await pressButton('BSc Geology');

    expect(await screen.findByRole('heading', {name: 'BSc Geology'})).toBeVisible();
  });

  it('shows bold text without its asterisks', async () => {
    await openAdvisor({actions: buildExchangeActions('When?', '- Apply by **30 June**')});

    expect(screen.getByText('30 June')).toHaveStyle({fontWeight: '700'});
  });

  it('updates the number of messages left', async () => {
    await openAdvisor();

    await sendMessage();

    expect(await screen.findByText(/^29 messages left today/)).toBeVisible();
  });
});

describe('use my profile', () => {
  it('is off by default, and the request then holds no profile data', async () => {
    const {api} = await openAdvisor(LEARNER_DATA);

    await sendMessage('What is NSFAS?');

    await screen.findByText(api.advisor.reply);
    expect(api.advisor.requests).toEqual([
      {message: 'What is NSFAS?', history: [], language: 'en', installationId: expect.any(String)},
    ]);
  });

  it('shows what it shares', async () => {
    await openAdvisor(LEARNER_DATA);

    await setSwitch('Use my profile', true);

    expect(
      screen.getByText('Sharing: Learner · Grade 12 · APS 30 and marks · 1 saved item'),
    ).toBeVisible();
  });

  it('sends the role, grade, APS and saved items', async () => {
    const {api} = await openAdvisor(LEARNER_DATA);
    await setSwitch('Use my profile', true);

    await sendMessage();

    await screen.findByText(api.advisor.reply);
    expect(api.advisor.requests[0]?.profile).toMatchObject({
      role: 'learner',
      grade: 12,
      aps: {total: 30},
      savedItems: [{kind: 'course', id: COURSE.id}],
    });
  });
});

describe('the composer', () => {
  it('accepts 1,000 emoji', async () => {
    await openAdvisor();

    await enterText('Your question', '🎓'.repeat(1000));

    expect(screen.getByText('1000/1000')).toBeVisible();
    expect(getSendButton()).toBeEnabled();
  });

  it('refuses 1,001 characters', async () => {
    await openAdvisor();

    await enterText('Your question', 'a'.repeat(1001));

    expect(screen.getByText('Too long. Remove 1 character.')).toBeVisible();
    expect(getSendButton()).toBeDisabled();
  });

  it('refuses a blank message', async () => {
    await openAdvisor();

    await enterText('Your question', ' \n ');

    expect(getSendButton()).toBeDisabled();
  });

  it('sends a draft that was typed offline once the connection returns', async () => {
    const context = await openAdvisor({isOnline: false});
    await enterText('Your question', 'Typed offline');

    await setOnline(context, true);
    await pressButton('Send');

    await screen.findByText(context.api.advisor.reply);
    expect(context.api.advisor.requests).toMatchObject([{message: 'Typed offline'}]);
  });

  it('keeps the draft when the system ends the app in the background', async () => {
    const context = await openAdvisor();
    await enterText('Your question', 'Half a question');

    await returnToApp();
    await restartApp(context);
    await openTab('Advisor');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Half a question');
  });
});

describe('a request', () => {
  it('shows the typing indicator, and no failure, while it is in flight', async () => {
    handleNextRequest(await openAdvisor(), neverRespond);

    await sendMessage();

    expect(screen.queryByText('Not sent.')).toBeNull();
    expect(screen.getByLabelText('The advisor is typing')).toBeVisible();
  });

  it('names the cause of its failure', async () => {
    handleNextRequest(await openAdvisor(), () => buildErrorResponse(504, 'advisor_timeout'));

    await sendMessage();

    expect(await screen.findByText('The reply took too long.')).toBeVisible();
  });

  it('is retried without a second copy of the question', async () => {
    const context = await openAdvisor();
    handleNextRequest(context, () => buildErrorResponse(503, 'advisor_unavailable'));
    await sendMessage('What is NSFAS?');

    await pressButton('Try again');

    await screen.findByText(context.api.advisor.reply);
    expect(screen.getAllByText('What is NSFAS?')).toHaveLength(1);
  });

  it('can be retried after the app quit while it was in flight', async () => {
    const context = await openAdvisor();
    handleNextRequest(context, neverRespond);
    await sendMessage();
    await waitFor(() => expect(context.api.routes['POST /advisor']).toHaveBeenCalled());

    await restartApp(context);
    await openTab('Advisor');
    await pressButton('Try again');

    expect(await screen.findByText(context.api.advisor.reply)).toBeVisible();
  });
});

describe('a limit', () => {
  async function reachDailyLimit() {
    handleNextRequest(await openAdvisor(), () =>
      buildErrorResponse(429, 'advisor_daily_limit', {retryAt: RETRY_AT}),
    );
    await sendMessage();
    await screen.findByText(DAILY_LIMIT_MESSAGE);
    await enterText('Your question', 'Another question');
  }

  it('disables sending', async () => {
    await reachDailyLimit();

    expect(getSendButton()).toBeDisabled();
  });

  it('ends at retryAt', async () => {
    await reachDailyLimit();

    jest.setSystemTime(new Date(RETRY_AT));
    await returnToApp();

    await waitFor(() => expect(getSendButton()).toBeEnabled());
  });

  it('offers sign-in when it is the cap that guests share', async () => {
    handleNextRequest(await openAdvisor(), () =>
      buildErrorResponse(429, 'advisor_guest_limit', {retryAt: RETRY_AT}),
    );

    await sendMessage();
    await pressButton('Sign in');

    expect(await screen.findByLabelText('Email address')).toBeVisible();
  });
});

describe('the stored chat', () => {
  const actions = [
    ...buildExchangeActions('First', 'First reply', '2027-01-03T10:00:00Z'),
    ...buildExchangeActions('Second', 'Second reply', '2027-01-07T10:00:00Z'),
    ...buildExchangeActions('Third', 'Third reply', '2027-01-07T22:30:00Z'),
  ];

  it('has one separator per local date', async () => {
    await openAdvisor({actions});

    for (const label of ['3 Jan 2027', 'Yesterday', 'Today']) {
      expect(await screen.findByText(label)).toBeOnTheScreen();
    }
  });

  it('is cleared after a confirmation', async () => {
    await openAdvisor({actions});

    await pressButton('Chat and privacy');
    await pressButton('Clear chat');
    await screen.findByText('Clear this chat?');
    await pressButton('Clear chat');

    expect(screen.queryByText('Third reply')).toBeNull();
  });
});
