import {screen} from '@testing-library/react-native';

import {buildCourse} from '../factories/catalogue';
import {listFireTimes} from '../support/reminders';
import {loadStoredApplications, renderTracker} from '../support/tracker';
import {openTab, pressButton} from '../support/userActions';

describe('a tracked course', () => {
  const course = buildCourse({closesOn: '2027-09-15'});
  const row = {
    kind: 'course',
    refId: course.id,
    title: 'LLB',
    deadline: '2027-09-30',
    isDeadlineExpected: true,
    catalogueClosesOn: '2026-09-30',
  } as const;

  it.each([
    ['Use new date', 'KU · Due 15 Sep', '2027-09-08 09:00'],
    ['Keep my date', 'KU · Expected 30 Sep', '2027-09-23 09:00'],
  ])('resolves a date change with "%s"', async (label, expectedText, expectedFireTime) => {
    const {services} = await renderTracker([row], {catalogue: {courses: [course]}});

    await pressButton(label);

    expect(screen.queryByText('Date changed')).toBeNull();
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(listFireTimes(services.notifier)[0]).toBe(expectedFireTime);
  });

  describe('that closes before the date that the user kept', () => {
    async function keepDate() {
      const context = await renderTracker([row], {catalogue: {courses: [course]}});
      await pressButton('Keep my date');
      return context;
    }

    it.each([
      ['card', []],
      ['detail', [/LLB/]],
      ['form', [/LLB/, 'Edit']],
    ])('states the closing date on the %s', async (_location, buttonNames) => {
      await keepDate();

      for (const name of buttonNames) {
        await pressButton(name);
      }

      expect(screen.getByText('Your date is too late')).toBeVisible();
      expect(screen.getByText('Now closes 15 Sep 2027')).toBeVisible();
    });

    it('is flagged on Home', async () => {
      await keepDate();

      await openTab('Home');

      expect(screen.getByText('KU · Your date is too late')).toBeVisible();
    });

    it('is shared with its closing date', async () => {
      const {services} = await keepDate();

      await pressButton('Share tracker');

      expect(services.shareSheet.messages[0]).toContain('changed to 15 Sep 2027');
    });

    it('takes the closing date in the form', async () => {
      const context = await keepDate();
      await pressButton(/LLB/);
      await pressButton('Edit');

      await pressButton('Use new date');
      await pressButton('Save');

      expect(await loadStoredApplications(context)).toMatchObject([
        {deadline: '2027-09-15', isDeadlineExpected: false},
      ]);
    });
  });

  it('says that a changed date has already passed', async () => {
    await renderTracker([row], {catalogue: {courses: [{...course, closesOn: '2027-01-07'}]}});

    expect(
      await screen.findByText('Closed on 7 Jan 2027. Expected again around 7 Jan 2028.'),
    ).toBeVisible();
  });

  it('links back to the course', async () => {
    await renderTracker([row], {catalogue: {courses: [course]}});

    await pressButton(/LLB/);
    await pressButton('View course');

    expect(screen.getByRole('heading', {name: course.name})).toBeVisible();
  });

  it('keeps its title when it is no longer listed', async () => {
    await renderTracker([row]);

    expect(await screen.findByRole('button', {name: 'No longer listed'})).toHaveTextContent(/LLB/);
  });
});
