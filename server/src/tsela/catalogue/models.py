"""The catalogue's tables."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Double, ForeignKey, Identity, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from tsela.auth.models import User
from tsela.catalogue import enums
from tsela.catalogue.scoring_methods import ScoringMethod
from tsela.database import Base, create_enum_type


class CatalogueState(Base):
    """The single row that every catalogue write locks and restamps."""

    __tablename__ = "catalogue_state"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    dataset_id: Mapped[UUID]
    changed_at: Mapped[datetime]


class Attachment(Base):
    __tablename__ = "attachments"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    file_name: Mapped[str]
    size_bytes: Mapped[int]

    @property
    def storage_key(self) -> str:
        return f"attachments/{self.id}.pdf"


class CatalogueRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # The name by which spreadsheets refer to the record. `id` is derived from it.
    key: Mapped[str] = mapped_column(unique=True, sort_order=-1)
    title: Mapped[str] = mapped_column(sort_order=-1)
    source_note: Mapped[str]
    status: Mapped[enums.RecordStatus] = mapped_column(create_enum_type(enums.RecordStatus))
    updated_at: Mapped[datetime] = mapped_column(index=True)


class ApplicationWindowRecord(CatalogueRecord):
    __abstract__ = True

    opens_on: Mapped[date | None]
    closes_on: Mapped[date | None]
    needs_confirmation: Mapped[bool]


def create_window_constraint() -> CheckConstraint:
    return CheckConstraint("opens_on <= closes_on", name="window_order")


class Institution(ApplicationWindowRecord):
    __tablename__ = "institutions"
    __table_args__ = (create_window_constraint(),)

    name: Mapped[str] = synonym("title")
    short_name: Mapped[str | None]
    type: Mapped[enums.InstitutionType] = mapped_column(create_enum_type(enums.InstitutionType))
    province: Mapped[enums.Province | None] = mapped_column(create_enum_type(enums.Province))
    country: Mapped[str]
    city: Mapped[str | None]
    website: Mapped[str | None]
    application_url: Mapped[str | None]
    application_channel: Mapped[enums.ApplicationChannel | None] = mapped_column(
        create_enum_type(enums.ApplicationChannel)
    )
    application_fee_zar: Mapped[int | None]
    registration_number: Mapped[str | None]
    scoring_method: Mapped[ScoringMethod | None] = mapped_column(create_enum_type(ScoringMethod))
    guide: Mapped[str]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey(Attachment.id))
    attachment: Mapped[Attachment | None] = relationship(lazy="selectin")


class Course(ApplicationWindowRecord):
    __tablename__ = "courses"
    __table_args__ = (create_window_constraint(),)

    name: Mapped[str] = synonym("title")
    institution_id: Mapped[UUID] = mapped_column(ForeignKey(Institution.id), index=True)
    institution: Mapped[Institution] = relationship(viewonly=True)
    qual_type: Mapped[enums.QualificationType] = mapped_column(
        create_enum_type(enums.QualificationType)
    )
    field: Mapped[enums.StudyField] = mapped_column(create_enum_type(enums.StudyField))
    qualification_code: Mapped[str | None]
    duration_years: Mapped[float | None]
    scoring_method: Mapped[ScoringMethod] = mapped_column(create_enum_type(ScoringMethod))
    min_aps: Mapped[float | None]
    min_aps_with_maths_literacy: Mapped[float | None]
    min_aps_with_technical_maths: Mapped[float | None]
    required_subjects: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    conditions: Mapped[list[str]] = mapped_column(ARRAY(Text))
    entry_requirements: Mapped[str | None]


class CareerCourse(Base):
    __tablename__ = "career_courses"

    career_id: Mapped[UUID] = mapped_column(ForeignKey("careers.id"), primary_key=True)
    course_id: Mapped[UUID] = mapped_column(ForeignKey(Course.id), primary_key=True, index=True)


class Career(CatalogueRecord):
    __tablename__ = "careers"
    __table_args__ = (CheckConstraint("salary_min_zar <= salary_max_zar", name="salary_order"),)

    field: Mapped[enums.StudyField] = mapped_column(create_enum_type(enums.StudyField))
    summary: Mapped[str]
    tasks: Mapped[str]
    school_subjects: Mapped[str | None]
    qualifications: Mapped[str]
    registration: Mapped[str | None]
    salary_min_zar: Mapped[int]
    salary_max_zar: Mapped[int]
    demand: Mapped[enums.Demand] = mapped_column(create_enum_type(enums.Demand))
    is_demand_estimate: Mapped[bool]
    interest_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    interest_ratings: Mapped[list[float]] = mapped_column(ARRAY(Double))
    course_links: Mapped[list[CareerCourse]] = relationship(
        cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def course_ids(self) -> list[UUID]:
        return [link.course_id for link in self.course_links]

    @course_ids.setter
    def course_ids(self, course_ids: list[UUID]) -> None:
        existing_links = {link.course_id: link for link in self.course_links}
        self.course_links = [
            existing_links.get(course_id) or CareerCourse(course_id=course_id)
            for course_id in course_ids
        ]


class Bursary(ApplicationWindowRecord):
    __tablename__ = "bursaries"
    __table_args__ = (create_window_constraint(),)

    funder: Mapped[str]
    fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    study_levels: Mapped[list[str]] = mapped_column(ARRAY(Text))
    value_text: Mapped[str | None]
    eligibility: Mapped[str | None]
    documents: Mapped[list[str]] = mapped_column(ARRAY(Text))
    min_average_percent: Mapped[int | None]
    household_income_max_zar: Mapped[int | None]
    url: Mapped[str | None]
    is_listing_url: Mapped[bool]
    is_featured: Mapped[bool]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey(Attachment.id))
    attachment: Mapped[Attachment | None] = relationship(lazy="selectin")


AttachmentOwner = Institution | Bursary


class Resource(CatalogueRecord):
    __tablename__ = "resources"

    summary: Mapped[str]
    topic: Mapped[enums.ResourceTopic] = mapped_column(create_enum_type(enums.ResourceTopic))
    audience: Mapped[list[str]] = mapped_column(ARRAY(Text))
    body: Mapped[str]


class ChangeLogEntry(Base):
    """The fields of one record that one write changed, keyed by their camelCase names."""

    __tablename__ = "change_log"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    record_kind: Mapped[enums.RecordKind] = mapped_column(create_enum_type(enums.RecordKind))
    record_id: Mapped[UUID] = mapped_column(index=True)
    record_title: Mapped[str]
    # Null for a command-line write, and after the editor's account is deleted.
    editor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    changed_at: Mapped[datetime]
    old_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    new_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
