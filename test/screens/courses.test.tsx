import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {
  Course,
  CourseCondition,
  Institution,
  ScoringMethod,
  StudyField,
  SubjectCode,
} from '../../src/api/types';
import {buildBursary, buildCareer, buildCourse, DEFAULT_INSTITUTION} from '../factories/catalogue';
import {buildSubjectGroup, MATHS_LITERACY_MARKS} from '../factories/marks';
import {renderCourseDetail, renderExplore} from '../support/exploreActions';
import type {RenderOptions} from '../support/renderApp';
import {enterText, pressButton, selectOption} from '../support/userActions';

const marks = MATHS_LITERACY_MARKS;

function buildInstitutionCatalogue(overrides: Partial<Institution>) {
  return {institutions: [{...DEFAULT_INSTITUTION, ...overrides}]};
}

describe('course requirements', () => {
  it("qualifies on the institution's scale, and names it", async () => {
    await renderCourseDetail({scoringMethod: 'wits_aps', minAps: 37}, {marks});

    expect(screen.getByRole('heading', {name: 'You qualify'})).toBeOnTheScreen();
    expect(screen.getByText('Wits APS')).toBeOnTheScreen();
    expect(screen.getByText(/does not guarantee a place/)).toBeOnTheScreen();
  });

  it('lists every gap, and no closest way when a required subject is not taken', async () => {
    await renderCourseDetail(
      {minAps: 34, requiredSubjects: [buildSubjectGroup({MATH: 4})]},
      {marks},
    );

    expect(screen.getByText("You're short by 2")).toBeOnTheScreen();
    expect(screen.getByText('Not qualified: Mathematics needs level 4')).toBeOnTheScreen();
    expect(screen.queryByText('Closest way there')).not.toBeOnTheScreen();
  });

  it('shows the closest way to a missed minimum', async () => {
    await renderCourseDetail({minAps: 33}, {marks});

    expect(screen.getByText('isiZulu Home Language')).toBeOnTheScreen();
    expect(screen.getByText('+2% to 80%')).toBeOnTheScreen();
  });

  it('shows the alternatives of a subject group', async () => {
    await renderCourseDetail(
      {requiredSubjects: [buildSubjectGroup({ENG_HL: 5, ENG_FAL: 6})]},
      {marks},
    );

    expect(
      screen.getByText(/^Not qualified: English First Additional.* needs level 6/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Or English Home Language: Level 5')).toBeOnTheScreen();
  });

  it.each<[Partial<Course>, RegExp]>([
    [{minAps: null}, /no minimum score/],
    [{scoringMethod: 'wits_composite_index'}, /needs more than school marks/],
    [{conditions: ['unlisted_condition']}, /has other rules/],
    [{conditions: ['new_condition' as CourseCondition]}, /has other rules/],
    [{scoringMethod: 'new_method' as ScoringMethod}, /Update the app/],
  ])('explains "Check institution" for %j', async (course, expectedReason) => {
    await renderCourseDetail(course, {marks});

    expect(screen.getByRole('heading', {name: 'Check institution'})).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('shows no code for a subject that this release does not know', async () => {
    const requiredSubjects = [{anyOf: [{subjectCode: 'ROBOTICS' as SubjectCode, minLevel: 4}]}];

    await renderCourseDetail({requiredSubjects}, {marks});

    expect(screen.getByText('Not qualified: A new subject needs level 4')).toBeOnTheScreen();
    expect(screen.queryByText(/ROBOTICS/)).not.toBeOnTheScreen();
  });

  it('states an unmet two-of-three rule once', async () => {
    const requiredSubjects = [
      {MATH: 4, ACC: 4},
      {MATH: 4, ECON: 4},
      {ACC: 4, ECON: 4},
    ].map(buildSubjectGroup);

    await renderCourseDetail({requiredSubjects}, {marks});

    expect(
      screen.getByText('Not qualified: needs 50% in two of Mathematics, Accounting or Economics'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Any two of Mathematics, Accounting or Economics')).toBeOnTheScreen();
  });

  it('asks for confirmation in the requirements and in the source note', async () => {
    await renderCourseDetail({needsConfirmation: true}, {marks});

    expect(screen.getAllByText('Confirm with the institution')).toHaveLength(2);
  });

  it('asks for the remaining subjects when the saved result is incomplete', async () => {
    await renderCourseDetail({minAps: 10}, {marks: marks.slice(0, 4)});

    expect(screen.getByText('Add all your subjects to find out.')).toBeOnTheScreen();
    expect(screen.queryByText('You qualify')).not.toBeOnTheScreen();
  });

  it('shows entry requirements instead of a marks prompt for a TVET course', async () => {
    await renderCourseDetail({qualType: 'nc_v', minAps: null, entryRequirements: 'Pass Grade 9.'});

    expect(screen.getByText('Pass Grade 9.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Enter marks'})).not.toBeOnTheScreen();
  });
});

describe('course applications', () => {
  const catalogue = buildInstitutionCatalogue({
    closesOn: '2026-09-30',
    applicationChannel: 'cao',
    applicationFeeZar: 250,
    applicationUrl: 'https://example.com/apply',
  });

  it('shows a closed window with its expected date', async () => {
    await renderCourseDetail({}, {catalogue});

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(screen.getByText('Expected again around 30 Sep 2027')).toBeOnTheScreen();
  });

  it('proposes the expected date when a closed course is tracked', async () => {
    await renderCourseDetail({}, {catalogue});

    await pressButton('Add to tracker');

    expect(await screen.findByRole('button', {name: /^Deadline: 30 Sep 2027/})).toBeOnTheScreen();
  });

  it('warns that a health course may close earlier', async () => {
    await renderCourseDetail({field: 'health'}, {catalogue});

    expect(screen.getByText('May close earlier')).toBeOnTheScreen();
  });

  it('shows the fee and channel', async () => {
    await renderCourseDetail({}, {catalogue});

    expect(screen.getAllByText(/R250|CAO/)).toHaveLength(2);
  });

  it('opens the application page', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
    await renderCourseDetail({}, {catalogue});

    await pressButton('How to apply');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/apply');
  });

  it('gives a postgraduate course no undergraduate date, fee or channel', async () => {
    await renderCourseDetail({qualType: 'postgraduate', minAps: null}, {catalogue});

    expect(screen.getByText('Dates not announced')).toBeOnTheScreen();
    expect(screen.queryByText(/R250|CAO/)).not.toBeOnTheScreen();
  });

  it("shares the requirements, link and source, without the user's marks", async () => {
    const requiredSubjects = [buildSubjectGroup({MATH: 4, MATH_LIT: 6})];
    const {services} = await renderCourseDetail({requiredSubjects}, {catalogue, marks});

    await pressButton('Share');

    expect(services.shareSheet.messages[0]!.split('\n')).toEqual([
      '*Bachelor of Science*',
      'Karoo University',
      'Degree · 3 years',
      '',
      '*What you need*',
      '• APS: 24',
      '• Mathematics: Level 4',
      '   Or Mathematical Literacy: Level 6',
      "• Matric pass: Bachelor's pass",
      'Meeting the minimum does not guarantee a place.',
      '',
      'Last closed on 30 Sep 2026 · Expected again around 30 Sep 2027',
      'https://example.com/apply',
      'Source: 2027 prospectus, page 1',
      '',
      'Shared from Tsela',
    ]);
  });
});

it("asks for confirmation only on an unconfirmed course's card", async () => {
  const courses = [buildCourse({name: 'Botany', needsConfirmation: true}), buildCourse()];

  await renderExplore({marks, catalogue: {courses}});

  expect(screen.getByRole('button', {name: 'Confirm with the institution'})).toHaveTextContent(
    /Botany/,
  );
});

it('links a course to its careers', async () => {
  const course = buildCourse();
  const careers = [
    buildCareer({title: 'Related career', courseIds: [course.id]}),
    buildCareer({title: 'Unrelated career'}),
  ];

  await renderCourseDetail(course, {catalogue: {careers}});

  expect(screen.getByText('Related career')).toBeOnTheScreen();
  expect(screen.queryByText('Unrelated career')).not.toBeOnTheScreen();
});

it('links a career whose field this release does not know', async () => {
  const course = buildCourse();
  const careers = [
    buildCareer({title: 'Astronaut', field: 'space' as StudyField, courseIds: [course.id]}),
  ];

  await renderCourseDetail(course, {catalogue: {careers}});

  expect(screen.getByText('Astronaut')).toBeOnTheScreen();
});

it('links a course to the bursaries of its field and study level', async () => {
  const bursaries = [
    buildBursary({title: 'Related bursary', fields: ['science']}),
    buildBursary({title: 'Unrelated field', fields: ['law']}),
    buildBursary({title: 'Unrelated level', fields: ['science'], studyLevels: ['postgraduate']}),
  ];

  await renderCourseDetail({}, {catalogue: {bursaries}});

  expect(screen.getByText('Related bursary')).toBeOnTheScreen();
  expect(screen.queryByText(/^Unrelated/)).not.toBeOnTheScreen();
});

describe('institution detail', () => {
  async function renderInstitutionDetail(options: RenderOptions) {
    await renderExplore(options);
    await selectOption('Institutions');
    await pressButton('Karoo University');
  }

  it("shows the user's score on its scale", async () => {
    await renderInstitutionDetail({
      marks,
      catalogue: buildInstitutionCatalogue({scoringMethod: 'wits_aps'}),
    });

    expect(screen.getByText('Wits APS 37')).toBeOnTheScreen();
  });

  it('shows the guide, registration number and website when no course is listed', async () => {
    await renderInstitutionDetail({
      catalogue: buildInstitutionCatalogue({
        type: 'private',
        registrationNumber: '2000/HE07/015',
        website: 'https://example.com',
      }),
    });

    expect(screen.getByText('Apply online.')).toBeOnTheScreen();
    expect(screen.getByText('2000/HE07/015')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Official site'})).toBeOnTheScreen();
  });

  it('searches only the courses of the opened list', async () => {
    const courses = [
      buildCourse({name: 'Botany'}),
      buildCourse({name: 'Geology'}),
      buildCourse({name: 'Geophysics', minAps: 40}),
    ];
    await renderInstitutionDetail({marks, catalogue: {courses}});
    await pressButton('You qualify for 2 courses');

    await enterText('Search courses', 'geo');

    expect(screen.getByText('1 course')).toBeOnTheScreen();
    expect(screen.getByText('Geology')).toBeOnTheScreen();
  });
});
