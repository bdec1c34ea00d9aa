import {listUniversityScores} from '../../src/domain/universityScores';
import {buildMarks} from '../factories/marks';
import {loadStarterCatalogue} from '../factories/starterCatalogue';

const scores = listUniversityScores(
  loadStarterCatalogue(),
  buildMarks({ZUL_HL: 78, ENG_FAL: 64, MATH: 72, HIST: 71, GEOG: 62, PHYS_SCI: 55, LO: 81}),
);

it('scores all 26 public universities', () => {
  expect(scores).toHaveLength(26);
});

it("adds a method that only some of a university's courses use", () => {
  expect(scores.find(({institution}) => institution.shortName === 'UCT')).toMatchObject({
    method: 'uct_fps',
    score: 402,
    otherScores: [{method: 'uct_fps_science', score: 529}],
  });
});
