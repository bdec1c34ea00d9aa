import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {en} from '../../src/i18n/locales/en';
import {buildResource} from '../factories/catalogue';
import {renderApp} from '../support/renderApp';
import {openSearchResult, pressCard} from '../support/search';
import {pressButton} from '../support/userActions';

function buildTable(columnCount: number) {
  const headerCells = '<th>Level</th>'.repeat(columnCount);
  const link = '<a href="https://example.org/">Umalusi</a>';
  return `<table><thead><tr>${headerCells}</tr></thead><tbody><tr><td>Matric</td><td>${link}</td></tr></tbody></table>`;
}

const NARROW_TABLE = buildTable(2);
const WIDE_TABLE = buildTable(4);

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => {
  openUrl.mockClear().mockResolvedValue(undefined);
});

async function openGuide(body: string) {
  const resources = [
    buildResource({title: 'Pass types', body}),
    buildResource({title: 'Exam tips', body: '<p>Sleep well.</p>'}),
  ];
  await renderApp({catalogue: {resources}});
  await openSearchResult('Pass types');
  await screen.findByRole('heading', {name: 'Pass types'});
}

it('shows the text with its topic, reading time and source', async () => {
  await openGuide('<h2>Three passes</h2><ul><li>Diploma &amp; degree</li></ul>');

  expect(screen.getByRole('header', {name: 'Three passes'})).toBeVisible();
  expect(screen.getByText('Diploma & degree')).toBeVisible();
  expect(screen.getByText('Matric and applying · 1 min read')).toBeVisible();
  expect(screen.getByText('Source: 2027 prospectus, page 1')).toBeVisible();
});

it.each([
  ['paragraph', '<p>Ask <a href="https://example.org/">Umalusi</a> first.</p>'],
  ['narrow table', NARROW_TABLE],
  ['wide table', WIDE_TABLE],
])('opens a link in a %s', async (_location, body) => {
  await openGuide(body);

  await pressCard('Umalusi');

  expect(openUrl).toHaveBeenCalledWith('https://example.org/');
});

it('refuses a link whose scheme is not allowed', async () => {
  await openGuide('<p><a href="otherapp://open">Open</a></p>');

  await pressCard('Open');

  expect(await screen.findByText(en.errors.link)).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
});

it('renders no image', async () => {
  await openGuide('<p>Text</p><img alt="Campus" src="campus.png">');

  expect(screen.queryByLabelText('Campus')).toBeNull();
});

it('shows the cells of a narrow table in the text', async () => {
  await openGuide(NARROW_TABLE);

  expect(screen.getByText('Matric')).toBeVisible();
});

it.each([
  ['narrow', 'Full screen', NARROW_TABLE],
  ['wide', 'View the table', WIDE_TABLE],
])('opens a %s table in the web view from "%s"', async (_width, label, tableHtml) => {
  await openGuide(tableHtml);

  await pressCard(label);

  expect(await screen.findByLabelText('Table')).toHaveTextContent(tableHtml, {exact: false});
});

it('keeps markup in a table cell escaped', async () => {
  await openGuide('<table><tr><td>&lt;b&gt;</td></tr></table>');

  await pressButton('Full screen');

  expect(await screen.findByLabelText('Table')).toHaveTextContent(/<td>&#x3C;b&#x3E;<\/td>/);
});

it('returns from a related guide to the first guide', async () => {
  await openGuide('<p>There are three.</p>');
  await pressCard('Exam tips');
  expect(await screen.findByText('Sleep well.')).toBeVisible();

  await pressButton('Back');

  expect(await screen.findByText('There are three.')).toBeVisible();
});

it('opens one screen on a double tap', async () => {
  await openGuide('<p>There are three.</p>');
  const relatedGuide = screen.getByText('Exam tips');
  await act(async () => {
    fireEvent.press(relatedGuide);
    fireEvent.press(relatedGuide);
  });

  await pressButton('Back');

  expect(await screen.findByText('There are three.')).toBeVisible();
});
