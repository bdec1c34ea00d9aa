"""The closed value sets of catalogue records. They reach the app through OpenAPI."""

from enum import StrEnum, auto


class RecordKind(StrEnum):
    CAREER = auto()
    INSTITUTION = auto()
    COURSE = auto()
    BURSARY = auto()
    RESOURCE = auto()


class RecordStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    RETIRED = auto()


class StudyField(StrEnum):
    AGRICULTURE = auto()
    ARTS_DESIGN = auto()
    BUILT_ENVIRONMENT = auto()
    BUSINESS = auto()
    EDUCATION = auto()
    ENGINEERING = auto()
    FINANCE = auto()
    HEALTH = auto()
    HOSPITALITY_TOURISM = auto()
    HUMANITIES = auto()
    INFORMATION_TECHNOLOGY = auto()
    LAW = auto()
    MEDIA = auto()
    PUBLIC_SERVICE = auto()
    SCIENCE = auto()
    SOCIAL_SERVICES = auto()
    SPORT = auto()
    TRADES = auto()
    TRANSPORT_LOGISTICS = auto()


class Province(StrEnum):
    EASTERN_CAPE = "Eastern Cape"
    FREE_STATE = "Free State"
    GAUTENG = "Gauteng"
    KWAZULU_NATAL = "KwaZulu-Natal"
    LIMPOPO = "Limpopo"
    MPUMALANGA = "Mpumalanga"
    NORTH_WEST = "North West"
    NORTHERN_CAPE = "Northern Cape"
    WESTERN_CAPE = "Western Cape"


class InstitutionType(StrEnum):
    UNIVERSITY = "university"
    TVET = "tvet"
    PRIVATE = "private"
    ABROAD = "abroad"
    MBA_SCHOOL = "mbaSchool"


class ApplicationChannel(StrEnum):
    DIRECT = auto()
    CAO = auto()


class QualificationType(StrEnum):
    DEGREE = "degree"
    DIPLOMA = "diploma"
    HIGHER_CERTIFICATE = "higherCertificate"
    NC_V = "nc_v"
    NATED = "nated"
    OCCUPATIONAL_CERTIFICATE = "occupationalCertificate"
    POSTGRADUATE = "postgraduate"
    MBA = "mba"
    OTHER = "other"


class CourseCondition(StrEnum):
    ANY_LANGUAGE_GROUP = auto()
    N_OF_M = auto()
    CONDITIONAL_ROUTE = auto()
    UNNAMED_SUBJECT_MINIMUMS = auto()
    UNLISTED_CONDITION = auto()
    SELECTION_STEP = auto()
    NBT = auto()
    LOWER_DISCRETIONARY_BAND = auto()
    SOURCES_DISAGREE = auto()
    PHASING_OUT = auto()


class Demand(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class InterestCode(StrEnum):
    REALISTIC = "R"
    INVESTIGATIVE = "I"
    ARTISTIC = "A"
    SOCIAL = "S"
    ENTERPRISING = "E"
    CONVENTIONAL = "C"


class StudyLevel(StrEnum):
    HIGH_SCHOOL = auto()
    TVET = auto()
    UNDERGRADUATE = auto()
    POSTGRADUATE = auto()


class ResourceTopic(StrEnum):
    SUBJECTS = "subjects"
    MATRIC = "matric"
    GAP_YEAR = "gapYear"
    TVET = "tvet"
    ABROAD = "abroad"
    CAREER_CHANGE = "careerChange"


class Role(StrEnum):
    """Who a user says they are. It grants no permission."""

    LEARNER = auto()
    PARENT = auto()
    TEACHER = auto()
    GRADUATE = auto()
    PROFESSIONAL = auto()
