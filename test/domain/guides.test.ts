import {estimateReadingMinutes, selectRelatedGuides} from '../../src/domain/guides';
import {buildResource} from '../factories/catalogue';

it.each([
  [1, 1],
  [160, 1],
  [161, 2],
])('estimates %i words at %i minutes, ignoring markup', (wordCount, expectedMinutes) => {
  const html = '<a href="https://example.org">word</a>\n'.repeat(wordCount);

  expect(estimateReadingMinutes(html)).toBe(expectedMinutes);
});

it("selects other guides on the topic, the role's first", () => {
  const guide = buildResource({topic: 'tvet'});
  const forLearners = buildResource({topic: 'tvet', audience: ['learner']});
  const forParents = buildResource({topic: 'tvet', audience: ['parent']});
  const guides = [guide, forLearners, forParents, buildResource({topic: 'abroad'})];

  expect(selectRelatedGuides(guides, guide, 'parent')).toEqual([forParents, forLearners]);
});
