// The source and certainty of each definition are in docs/admission-rules.md.
import type {ScoringMethod, SubjectCode} from '../api/types';
import {createBandedScale, type PointsScale} from './pointsScales';
import {isEnglish, isHomeLanguage, isLanguage, isMathematics} from './subjects';

interface CompulsorySubject {
  isAccepted: (subjectCode: SubjectCode) => boolean;
  /** Applies to one subject only, even if the learner takes several accepted ones. */
  scale?: PointsScale;
}

/**
 * A score is the sum of the counted subjects' integer points, divided by `divisor`.
 * The scales of one formula are all banded or all linear.
 */
export interface ScoringFormula {
  scale: PointsScale;
  /** Replaces `scale` for the named subjects. */
  subjectScales?: Partial<Record<SubjectCode, PointsScale>>;
  /** Life Orientation is added to the other subjects on this scale. Default: excluded. */
  lifeOrientationScale?: PointsScale;
  /** The number of counted subjects other than Life Orientation. Default: 6. */
  subjectCount?: number;
  /** Each reserves one of `subjectCount`, which scores 0 if no subject is accepted. */
  compulsorySubjects?: readonly CompulsorySubject[];
  /** Whether the counted subjects must include the course's required subjects. */
  countsRequiredSubjects?: boolean;
  /** The university does not publish how these count, so a learner who takes one has no score. */
  unscoredSubjects?: readonly SubjectCode[];
  /** Default: 1. */
  divisor?: number;
}

interface ScoringDefinition {
  maximumScore: number;
  /** Null when marks alone do not determine the score. */
  formula: ScoringFormula | null;
  /** A requirement of every course that uses the method. */
  minLifeOrientationPercent?: number;
}

const NSC_LEVEL = createBandedScale([1, 1, 1, 2, 3, 4, 5, 6, 7, 7]);
const NSC_LEVEL_DOUBLED = createBandedScale([2, 2, 2, 4, 6, 8, 10, 12, 14, 14]);
const NSC_LEVEL_FROM_30 = createBandedScale([0, 0, 0, 2, 3, 4, 5, 6, 7, 7]);
const NSC_LEVEL_UP_TO_4 = createBandedScale([1, 1, 1, 2, 3, 4, 4, 4, 4, 4]);
const EIGHT_POINT = createBandedScale([1, 1, 1, 2, 3, 4, 5, 6, 7, 8]);
const EIGHT_POINT_FROM_30 = createBandedScale([0, 0, 0, 2, 3, 4, 5, 6, 7, 8]);
const ONE_POINT_FROM_50 = createBandedScale([0, 0, 0, 0, 0, 1, 1, 1, 1, 1]);
const ONE_POINT_FROM_60 = createBandedScale([0, 0, 0, 0, 0, 0, 1, 1, 1, 1]);
const WITS_CORE = createBandedScale([0, 0, 0, 0, 3, 4, 7, 8, 9, 10]);
const WITS_OTHER = createBandedScale([0, 0, 0, 0, 3, 4, 5, 6, 7, 8]);
const FOUR_POINT_FROM_60 = createBandedScale([0, 0, 0, 0, 0, 0, 1, 2, 3, 4]);
const UWC_CORE = createBandedScale([0, 0, 1, 3, 5, 7, 9, 11, 13, 15]);
const UWC_OTHER = createBandedScale([0, 0, 1, 2, 3, 4, 5, 6, 7, 8]);
const UWC_LIFE_ORIENTATION = createBandedScale([0, 0, 1, 1, 1, 2, 2, 2, 3, 3]);
const SPU_WITH_BONUS = createBandedScale([1, 1, 1, 2, 4, 5, 7, 8, 9, 10]);

const PERCENT: PointsScale = {kind: 'linear', weight: 1, minPercent: 0};
const PERCENT_DOUBLED: PointsScale = {kind: 'linear', weight: 2, minPercent: 0};
const PERCENT_FROM_40: PointsScale = {kind: 'linear', weight: 1, minPercent: 40};
const PERCENT_FROM_40_DOUBLED: PointsScale = {kind: 'linear', weight: 2, minPercent: 40};

function matchSubjects(...subjectCodes: SubjectCode[]): (subjectCode: SubjectCode) => boolean {
  return subjectCode => subjectCodes.includes(subjectCode);
}

const ENGLISH: CompulsorySubject = {isAccepted: isEnglish};
const HOME_LANGUAGE: CompulsorySubject = {isAccepted: isHomeLanguage};
const SECOND_LANGUAGE: CompulsorySubject = {isAccepted: isLanguage};
const ANY_MATHEMATICS: CompulsorySubject = {isAccepted: isMathematics};

const WSU_FORMULA: ScoringFormula = {
  scale: EIGHT_POINT,
  compulsorySubjects: [ENGLISH, SECOND_LANGUAGE],
  countsRequiredSubjects: true,
};

export const SCORING_METHODS: Record<ScoringMethod, ScoringDefinition> = {
  standard_aps: {maximumScore: 42, formula: {scale: NSC_LEVEL}},
  tut_aps: {maximumScore: 42, formula: {scale: NSC_LEVEL_FROM_30}},
  eight_point_aps: {maximumScore: 48, formula: {scale: EIGHT_POINT}},
  ukzn_aps: {
    maximumScore: 48,
    formula: {scale: EIGHT_POINT, compulsorySubjects: [ENGLISH, ANY_MATHEMATICS]},
  },
  wsu_aps: {maximumScore: 48, formula: WSU_FORMULA},
  wsu_aps_with_life_orientation: {
    maximumScore: 56,
    formula: {...WSU_FORMULA, lifeOrientationScale: EIGHT_POINT},
  },
  ufs_ap: {
    maximumScore: 49,
    formula: {scale: EIGHT_POINT_FROM_30, lifeOrientationScale: ONE_POINT_FROM_60},
  },
  cut_points: {
    maximumScore: 49,
    formula: {scale: EIGHT_POINT_FROM_30, lifeOrientationScale: ONE_POINT_FROM_50},
    minLifeOrientationPercent: 50,
  },
  wits_aps: {
    maximumScore: 56,
    formula: {
      scale: WITS_OTHER,
      subjectScales: {ENG_HL: WITS_CORE, ENG_FAL: WITS_CORE, MATH: WITS_CORE},
      lifeOrientationScale: FOUR_POINT_FROM_60,
      countsRequiredSubjects: true,
    },
  },
  wits_composite_index: {maximumScore: 100, formula: null},
  uwc_points: {
    maximumScore: 65,
    formula: {
      scale: UWC_OTHER,
      subjectScales: {ENG_HL: UWC_CORE, ENG_FAL: UWC_CORE, MATH: UWC_CORE},
      lifeOrientationScale: UWC_LIFE_ORIENTATION,
      compulsorySubjects: [ENGLISH, SECOND_LANGUAGE, ANY_MATHEMATICS],
    },
  },
  spu_points: {
    maximumScore: 56,
    formula: {
      scale: EIGHT_POINT,
      subjectScales: {MATH: SPU_WITH_BONUS},
      lifeOrientationScale: FOUR_POINT_FROM_60,
      compulsorySubjects: [{...HOME_LANGUAGE, scale: SPU_WITH_BONUS}],
    },
  },
  // Life Orientation counts half: the other subjects are doubled and the sum is halved.
  ump_aps: {
    maximumScore: 45.5,
    formula: {
      scale: NSC_LEVEL_DOUBLED,
      lifeOrientationScale: NSC_LEVEL,
      compulsorySubjects: [ENGLISH, SECOND_LANGUAGE, ANY_MATHEMATICS],
      divisor: 2,
    },
  },
  seven_subject_aps: {
    maximumScore: 49,
    formula: {scale: NSC_LEVEL, lifeOrientationScale: NSC_LEVEL},
  },
  ufh_commerce_aps: {
    maximumScore: 46,
    formula: {scale: NSC_LEVEL, lifeOrientationScale: NSC_LEVEL_UP_TO_4},
  },
  uct_fps: {
    maximumScore: 600,
    formula: {
      scale: PERCENT_FROM_40,
      compulsorySubjects: [ENGLISH],
      countsRequiredSubjects: true,
    },
  },
  uct_fps_science: {
    maximumScore: 800,
    formula: {
      scale: PERCENT_FROM_40,
      subjectScales: {MATH: PERCENT_FROM_40_DOUBLED, PHYS_SCI: PERCENT_FROM_40_DOUBLED},
      compulsorySubjects: [ENGLISH],
      countsRequiredSubjects: true,
    },
  },
  uct_fps_health: {maximumScore: 900, formula: null},
  nmu_applicant_score: {
    maximumScore: 600,
    formula: {
      scale: PERCENT,
      compulsorySubjects: [HOME_LANGUAGE, SECOND_LANGUAGE, ANY_MATHEMATICS],
      countsRequiredSubjects: true,
    },
  },
  average_percentage: {maximumScore: 100, formula: {scale: PERCENT, divisor: 6}},
  rhodes_points: {
    maximumScore: 60,
    formula: {scale: PERCENT, divisor: 10},
    minLifeOrientationPercent: 50,
  },
  univen_points: {maximumScore: 60, formula: {scale: PERCENT_FROM_40, divisor: 10}},
  cput_method_1: {
    maximumScore: 60,
    formula: {scale: PERCENT, countsRequiredSubjects: true, divisor: 10},
  },
  cput_method_2: {
    maximumScore: 60,
    formula: {
      scale: PERCENT,
      subjectScales: {MATH: PERCENT_DOUBLED, PHYS_SCI: PERCENT_DOUBLED},
      subjectCount: 4,
      compulsorySubjects: [ENGLISH, ANY_MATHEMATICS, {isAccepted: matchSubjects('PHYS_SCI')}],
      unscoredSubjects: ['TECH_MATH', 'TECH_SCI'],
      divisor: 10,
    },
  },
  cput_method_3: {
    maximumScore: 80,
    formula: {
      scale: PERCENT,
      subjectScales: {MATH: PERCENT_DOUBLED, ACC: PERCENT_DOUBLED},
      compulsorySubjects: [ENGLISH, ANY_MATHEMATICS, {isAccepted: matchSubjects('ACC')}],
      divisor: 10,
    },
  },
};
