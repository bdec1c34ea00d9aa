"""The scales on which universities state a minimum score. The app computes the scores."""

from enum import StrEnum, auto


class ScoringMethod(StrEnum):
    STANDARD_APS = auto()
    TUT_APS = auto()
    EIGHT_POINT_APS = auto()
    UKZN_APS = auto()
    WSU_APS = auto()
    WSU_APS_WITH_LIFE_ORIENTATION = auto()
    UFS_AP = auto()
    CUT_POINTS = auto()
    WITS_APS = auto()
    WITS_COMPOSITE_INDEX = auto()
    UWC_POINTS = auto()
    SPU_POINTS = auto()
    UMP_APS = auto()
    SEVEN_SUBJECT_APS = auto()
    UFH_COMMERCE_APS = auto()
    UCT_FPS = auto()
    UCT_FPS_SCIENCE = auto()
    UCT_FPS_HEALTH = auto()
    NMU_APPLICANT_SCORE = auto()
    AVERAGE_PERCENTAGE = auto()
    RHODES_POINTS = auto()
    UNIVEN_POINTS = auto()
    CPUT_METHOD_1 = auto()
    CPUT_METHOD_2 = auto()
    CPUT_METHOD_3 = auto()


MAXIMUM_SCORES: dict[ScoringMethod, float] = {
    ScoringMethod.STANDARD_APS: 42,
    ScoringMethod.TUT_APS: 42,
    ScoringMethod.EIGHT_POINT_APS: 48,
    ScoringMethod.UKZN_APS: 48,
    ScoringMethod.WSU_APS: 48,
    ScoringMethod.WSU_APS_WITH_LIFE_ORIENTATION: 56,
    ScoringMethod.UFS_AP: 49,
    ScoringMethod.CUT_POINTS: 49,
    ScoringMethod.WITS_APS: 56,
    ScoringMethod.WITS_COMPOSITE_INDEX: 100,
    ScoringMethod.UWC_POINTS: 65,
    ScoringMethod.SPU_POINTS: 56,
    ScoringMethod.UMP_APS: 45.5,
    ScoringMethod.SEVEN_SUBJECT_APS: 49,
    ScoringMethod.UFH_COMMERCE_APS: 46,
    ScoringMethod.UCT_FPS: 600,
    ScoringMethod.UCT_FPS_SCIENCE: 800,
    ScoringMethod.UCT_FPS_HEALTH: 900,
    ScoringMethod.NMU_APPLICANT_SCORE: 607,
    ScoringMethod.AVERAGE_PERCENTAGE: 100,
    ScoringMethod.RHODES_POINTS: 60,
    ScoringMethod.UNIVEN_POINTS: 70,
    ScoringMethod.CPUT_METHOD_1: 60,
    ScoringMethod.CPUT_METHOD_2: 60,
    ScoringMethod.CPUT_METHOD_3: 80,
}
