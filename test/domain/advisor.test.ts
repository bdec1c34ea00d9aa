import {buildAdvisorProfile, buildHistory} from '../../src/domain/advisor/chat';
import {getQuotaResetTime} from '../../src/domain/advisor/quota';
import {parseReply} from '../../src/domain/advisor/replyMarkup';
import {buildQuestion, buildReply} from '../factories/chat';

describe('buildHistory', () => {
  it('returns the latest 10 messages, oldest first', () => {
    const messages = [...'abcdef'].flatMap(text => [buildQuestion({text}), buildReply({text})]);

    expect(buildHistory(messages, false).map(({content}) => content)).toEqual([...'bbccddeeff']);
  });

  it('omits a failed question', () => {
    expect(buildHistory([buildQuestion({failed: true})], false)).toEqual([]);
  });

  it('omits a reflection summary and its question', () => {
    const messages = [buildQuestion({reflectionId: 'reflection-id'}), buildReply()];

    expect(buildHistory(messages, true)).toEqual([]);
  });

  it('omits a reply whose question is no longer stored', () => {
    expect(buildHistory([buildReply()], true)).toEqual([]);
  });

  it.each([
    {isProfileShared: true, expectedCount: 2},
    {isProfileShared: false, expectedCount: 0},
  ])(
    'keeps $expectedCount messages that used the profile when isProfileShared is $isProfileShared',
    ({isProfileShared, expectedCount}) => {
      const messages = [buildQuestion({usedProfile: true}), buildReply({usedProfile: true})];

      expect(buildHistory(messages, isProfileShared)).toHaveLength(expectedCount);
    },
  );
});

describe('buildAdvisorProfile', () => {
  it('keeps the 50 newest saved items', () => {
    const savedItems = Array.from({length: 51}, (_, index) => ({
      kind: 'course' as const,
      refId: String(index),
    }));

    const profile = buildAdvisorProfile({role: 'parent', grade: null}, null, savedItems);

    expect(profile.savedItems.at(-1)).toEqual({kind: 'course', id: '49'});
  });
});

describe('getQuotaResetTime', () => {
  it.each([
    ['2027-01-08T21:59:00Z', null, '2027-01-08T22:00:00.000Z'],
    ['2027-01-08T22:00:00Z', null, '2027-01-09T22:00:00.000Z'],
    ['2027-01-08T08:00:00Z', '2027-01-08T12:00:00Z', '2027-01-08T12:00:00.000Z'],
    ['2026-03-01T08:00:00Z', '2027-01-08T22:00:00Z', '2026-03-01T22:00:00.000Z'],
  ])('at %s with retryAt %s returns %s', (now, retryAt, expected) => {
    expect(getQuotaResetTime(new Date(now), retryAt)).toBe(expected);
  });
});

describe('parseReply', () => {
  it('returns one block per line of text', () => {
    expect(parseReply('First\r\n\r\n---\nSecond\n').map(({spans}) => spans[0]?.text)).toEqual([
      'First',
      'Second',
    ]);
  });

  it('marks the text between double asterisks as bold', () => {
    expect(parseReply('**UP** closes first')[0]?.spans).toEqual([
      {text: 'UP', isBold: true},
      {text: ' closes first', isBold: false},
    ]);
  });

  it('converts a heading to bold text', () => {
    expect(parseReply('## Next steps')[0]?.spans).toEqual([{text: 'Next steps', isBold: true}]);
  });

  it('marks a nested list item as indented', () => {
    expect(parseReply('- UP\n  - BSc').map(({isIndented}) => isIndented)).toEqual([false, true]);
  });

  it.each([
    ['- Apply', '•', 'Apply'],
    ['* Apply', '•', 'Apply'],
    ['2) Apply', '2.', 'Apply'],
    ['2027. That is the year', null, '2027. That is the year'],
    ['an **unclosed mark', null, 'an **unclosed mark'],
    ['[Apply](https://example.com)', null, 'Apply (https://example.com)'],
    ['<a href="x">Apply</a>', null, '<a href="x">Apply</a>'],
  ])('parses %j as marker %j and text %j', (line, marker, text) => {
    expect(parseReply(line)).toMatchObject([{marker, spans: [{text, isBold: false}]}]);
  });
});
