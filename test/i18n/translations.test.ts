import {createI18n} from '../../src/i18n';
import {formatDate} from '../../src/i18n/format';
import {en} from '../../src/i18n/locales/en';

type Message = string | string[];

const MAX_TAB_LABEL_LENGTH = 10;
const MAX_CARD_WORD_LENGTH = 12;

function listMessages(resource: object, keyPrefix = ''): [string, Message][] {
  return Object.entries(resource).flatMap(([key, value]): [string, Message][] =>
    typeof value === 'string' || Array.isArray(value)
      ? [[keyPrefix + key, value]]
      : listMessages(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(resource: object) {
  return listMessages(resource)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(resource: object) {
  return listMessages(resource)
    .flatMap(([key, message]) =>
      Array.from(String(message).matchAll(/{{.*?}}/g), ([placeholder]) => `${key} ${placeholder}`),
    )
    .sort();
}

function getArrayLengths(resource: object) {
  const arrays = listMessages(resource).filter(([, message]) => Array.isArray(message));
  return Object.fromEntries(arrays.map(([key, array]) => [key, array.length]));
}

describe.each(['af', 'zu', 'xh'] as const)('the %s translation', language => {
  const translation: typeof en = createI18n().getResourceBundle(language, 'translation');

  it('has no missing or surplus key', () => {
    expect(listKeys(translation)).toEqual(listKeys(en));
  });

  it('has the placeholders of each English message', () => {
    expect(listPlaceholders(translation)).toEqual(listPlaceholders(en));
  });

  it('has the length of each English array', () => {
    expect(getArrayLengths(translation)).toEqual(getArrayLengths(en));
  });

  it('has no empty string', () => {
    const emptyMessages = listMessages(translation).filter(([, message]) =>
      [message].flat().some(text => text.trim() === ''),
    );

    expect(emptyMessages).toEqual([]);
  });

  it('keeps tab labels within the maximum length', () => {
    const labels = Object.values(translation.common.tabs);

    expect(labels.filter(label => label.length > MAX_TAB_LABEL_LENGTH)).toEqual([]);
  });

  it('keeps the words of shortcuts and role cards within the maximum length', () => {
    const words = [translation.home.shortcuts, translation.common.roles]
      .flatMap(labels => Object.values(labels))
      .flatMap(label => label.split(' '));

    expect(words.filter(word => word.length > MAX_CARD_WORD_LENGTH)).toEqual([]);
  });

  it('keeps the required English wording of the O*NET attribution', () => {
    expect(translation.settings.about.onet).toBe(en.settings.about.onet);
    expect(translation.assessment.results.credit).toBe(en.assessment.results.credit);
  });
});

it.each([
  [0, 'Ufanelekela ikhosi engu-0'],
  [1, 'Ufanelekela ikhosi engu-1'],
  [2, 'Ufanelekela amakhosi angu-2'],
])('selects the isiZulu plural form for the count %i', (count, expected) => {
  expect(createI18n('zu').t('aps.results.qualifiedCount', {count})).toBe(expected);
});

it.each([
  ['af', '1.5 jaar'],
  ['zu', 'Iminyaka engu-1.5'],
  ['xh', 'Iminyaka e-1.5'],
] as const)('formats a fractional duration in %s', (language, expected) => {
  expect(createI18n(language).t('catalogue.years', {count: 1.5})).toBe(expected);
});

it.each([
  ['en', '31 Mar 2027'],
  ['af', '31 Mrt 2027'],
  ['zu', '31 Mas 2027'],
  ['xh', '31 Mat 2027'],
] as const)('formats a date in %s', (language, expected) => {
  expect(formatDate('2027-03-31', createI18n(language).t)).toBe(expected);
});
