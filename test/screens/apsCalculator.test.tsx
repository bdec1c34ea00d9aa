import {act, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {saveApsResult, saveLatestMarks} from '../../src/store/apsResults';
import {buildCourse, buildInstitution} from '../factories/catalogue';
import {TYPICAL_MARKS} from '../factories/marks';
import {openCalculator, saveMarks} from '../support/apsCalculator';
import {restartApp} from '../support/renderApp';
import {pickSubject} from '../support/subjectPicker';
import {enterText, pressButton} from '../support/userActions';

const mockRecordRender = jest.fn();
// PercentInput is not memoised, so it renders whenever its row does.
jest.mock('../../src/screens/aps/PercentInput', () => {
  const {Profiler} = jest.requireActual('react');
  const {PercentInput} = jest.requireActual('../../src/screens/aps/PercentInput');
  return {
    PercentInput: (props: {'aria-label': string}) => (
      <Profiler id={props['aria-label']} onRender={mockRecordRender}>
        <PercentInput {...props} />
      </Profiler>
    ),
  };
});

/** APS 31. */
const marks = TYPICAL_MARKS;
const MATHEMATICS = 'Mark for Mathematics';

describe('input', () => {
  it('pre-fills English, Mathematics and Life Orientation', async () => {
    await openCalculator();

    expect(screen.getByLabelText('Subject 2: English First Additional Language')).toBeVisible();
    expect(screen.getByLabelText('Subject 3: Mathematics')).toBeVisible();
    expect(screen.getByLabelText('Subject 7: Life Orientation')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['101', 'A mark must be from 0 to 100.'],
    ['7.5', 'Use a whole number, like 65.'],
    ['abc', 'Use numbers only, like 65.'],
  ])('refuses the mark "%s" and keeps the other marks', async (text, message) => {
    await openCalculator({marks});

    await enterText(MATHEMATICS, text);
    await saveMarks();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Mark for Geography')).toHaveDisplayValue('59');
  });

  it('asks for an empty mark on saving and keeps the other marks', async () => {
    await openCalculator({marks});

    await enterText(MATHEMATICS, '');
    await saveMarks();
    await pressButton('Keep editing');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a mark for this subject.');
    expect(screen.getByLabelText('Mark for Geography')).toHaveDisplayValue('59');
  });

  it.each([
    ['Mathematics', 'You already have this subject. Choose another.'],
    ['Mathematical Literacy', 'You can take only one kind of maths. Choose another subject.'],
    ['English Home Language', 'You already have this language. Choose another.'],
    ['Choose a subject', 'Choose the subject for this mark.'],
  ])('refuses "%s" as the fourth subject and keeps the other marks', async (subject, message) => {
    await openCalculator({marks});

    await pickSubject('Subject 4', subject);
    await saveMarks();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Mark for Geography')).toHaveDisplayValue('59');
  });

  it('removes a conflict message when the other row changes', async () => {
    await openCalculator({marks});
    await pickSubject('Subject 4', 'Geography');
    expect(screen.getByRole('alert')).toBeVisible();

    await pickSubject('Subject 4', 'History');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([' 72', '72%'])('reads "%s" as 72', async text => {
    await openCalculator({marks});

    await enterText(MATHEMATICS, text);
    await saveMarks();
    await pressButton('Edit marks');

    expect(screen.getByLabelText(MATHEMATICS).props.value).toBe('72');
  });

  it('renders no other row when a mark is typed', async () => {
    await openCalculator({marks});
    mockRecordRender.mockClear();

    for (const text of ['7', '72', '720', '72']) {
      await enterText(MATHEMATICS, text);
    }

    expect(new Set(mockRecordRender.mock.calls.map(([id]) => id))).toEqual(new Set([MATHEMATICS]));
  });
});

describe('live result', () => {
  it('marks Life Orientation as not counted', async () => {
    await openCalculator({marks});

    expect(screen.getByLabelText(/not counted/)).toHaveAccessibleName('Level 7, not counted');
  });

  it.each([
    ['Subject 2', /^Add English/],
    ['Subject 7', /^Add Life Orientation.*can't meet them until you enter it/],
  ])('warns when the compulsory %s is replaced', async (fieldLabel, warning) => {
    await openCalculator({marks});

    await pickSubject(fieldLabel, 'History');

    expect(screen.getByText(warning)).toBeVisible();
  });

  it('marks fewer than six subjects as incomplete', async () => {
    await openCalculator();

    await enterText(MATHEMATICS, '68');

    expect(screen.getByText('Incomplete')).toBeVisible();
    expect(screen.getByText('Add 5 more subjects')).toBeVisible();
  });

  it('counts the qualifying courses on the save button', async () => {
    const courses = [30, 32, 40].map(minAps => buildCourse({minAps}));
    await openCalculator({marks, catalogue: {courses}});

    await enterText(MATHEMATICS, '70');

    expect(await screen.findByText('Save and see 2 courses')).toBeVisible();
  });

  it("scores unsaved marks on each university's own scale", async () => {
    const institutions = [buildInstitution({scoringMethod: 'uct_fps'})];
    await openCalculator({marks, catalogue: {institutions}});

    await enterText(MATHEMATICS, '70');
    await pressButton(/Your score at each university/);

    expect(screen.getByRole('button', {name: /Karoo University/})).toHaveTextContent(
      /UCT points403of 600Adds 6 percentages/,
    );
  });
});

describe('draft', () => {
  it('survives a restart with its errors', async () => {
    const context = await openCalculator();
    await pickSubject('Subject 4', 'History');
    await enterText('Mark for History', '101');

    await restartApp(context);
    await pressButton('APS calculator');

    expect(screen.getByLabelText('Mark for History')).toHaveDisplayValue('101');
    expect(screen.getByRole('alert')).toHaveTextContent('A mark must be from 0 to 100.');
  });

  it('comes back when "Clear all marks" is undone', async () => {
    await openCalculator();
    await enterText(MATHEMATICS, '68');
    await pressButton('Clear all marks');
    expect(screen.getByLabelText(MATHEMATICS)).toHaveDisplayValue('');

    await pressButton('Undo');

    expect(screen.getByLabelText(MATHEMATICS)).toHaveDisplayValue('68');
  });
});

describe('a result that reaches the store while the calculator is open', () => {
  async function receiveResult() {
    const {store} = screen.UNSAFE_getByType(Provider).props;
    await act(async () => store.dispatch(saveLatestMarks(marks, [])));
  }

  it('fills an unedited calculator', async () => {
    await openCalculator();

    await receiveResult();

    expect(screen.getByLabelText(MATHEMATICS)).toHaveDisplayValue('68');
  });

  it('does not replace a draft', async () => {
    await openCalculator();
    await enterText(MATHEMATICS, '40');

    await receiveResult();

    expect(screen.getByLabelText(MATHEMATICS)).toHaveDisplayValue('40');
  });
});

describe('saved results', () => {
  it('saves an incomplete result, which lists no course', async () => {
    await openCalculator({catalogue: {courses: [buildCourse({minAps: 1})]}});
    await enterText(MATHEMATICS, '68');

    await saveMarks();
    await pressButton('Save anyway');

    expect(screen.getByText('A few more marks to go')).toBeVisible();
    expect(screen.queryByText('You qualify')).toBeNull();
  });

  it.each([
    [['68', '68'], 1],
    [['75', '68'], 2],
  ])('keeps one result per set of marks after saving Mathematics at %j', async (texts, count) => {
    await openCalculator({marks});

    for (const text of texts) {
      await enterText(MATHEMATICS, text);
      await saveMarks();
      await pressButton('Edit marks');
    }
    await pressButton('Saved results');

    expect(screen.getAllByText('Use these marks')).toHaveLength(count);
  });

  it('supersedes a result whose createdAt is in the future', async () => {
    const subjects = marks.map(mark => ({...mark, level: 5}));
    const futureResult = {id: 'future', subjects, total: 31, createdAt: '2030-01-01T00:00:00.000Z'};
    await openCalculator({actions: [saveApsResult(futureResult)]});

    await enterText(MATHEMATICS, '80');
    await saveMarks();

    expect(screen.getByText('Your APS is 33')).toBeVisible();
  });

  it('fills the calculator from a saved result', async () => {
    await openCalculator({marks});
    await enterText(MATHEMATICS, '10');

    await pressButton('Saved results');
    await pressButton('Use these marks');

    expect(screen.getByLabelText(MATHEMATICS)).toHaveDisplayValue('68');
  });

  it('restores a deleted result on undo', async () => {
    await openCalculator({marks});
    await pressButton('Saved results');
    await pressButton('Delete the result with APS 31');
    expect(screen.getByText('No saved results yet')).toBeVisible();

    await pressButton('Undo');

    expect(screen.getByText('APS 31')).toBeVisible();
  });
});
