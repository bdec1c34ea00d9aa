import {buildMarks} from '../../test/factories/marks';

/** APS 31 with a Bachelor's pass. */
export const TYPICAL_MARKS = buildMarks({
  ZUL_HL: 74,
  ENG_FAL: 71,
  MATH: 68,
  PHYS_SCI: 62,
  LIFE_SCI: 67,
  GEOG: 59,
  LO: 82,
});
