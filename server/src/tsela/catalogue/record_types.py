"""What differs between the five record kinds, for the code that treats them alike."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from tsela.catalogue import fields, models
from tsela.catalogue.enums import RecordKind

# Phones store the ids derived from this value. Changing it breaks their saved and tracked items.
RECORD_ID_NAMESPACE = UUID("5c0f7a52-3f0e-4f6b-9a51-7f3d1b6c2e84")


@dataclass(frozen=True)
class Reference:
    """A field that holds the id, or a list of the ids, of records of another kind."""

    field_name: str
    target_kind: RecordKind
    key_column: str


@dataclass(frozen=True)
class RecordType:
    kind: RecordKind
    plural_name: str
    model: type[models.CatalogueRecord]
    fields_schema: type[fields.RecordFields]
    reference: Reference | None = None

    @property
    def title_field(self) -> str:
        return "name" if "name" in self.fields_schema.model_fields else "title"

    def get_title(self, record_fields: fields.RecordFields) -> str:
        return str(getattr(record_fields, self.title_field))


# A referenced kind precedes the kind that refers to it, which is the order of seeding.
RECORD_TYPES = {
    record_type.kind: record_type
    for record_type in (
        RecordType(
            RecordKind.INSTITUTION, "institutions", models.Institution, fields.InstitutionFields
        ),
        RecordType(
            RecordKind.COURSE,
            "courses",
            models.Course,
            fields.CourseFields,
            Reference("institution_id", RecordKind.INSTITUTION, "institution_key"),
        ),
        RecordType(
            RecordKind.CAREER,
            "careers",
            models.Career,
            fields.CareerFields,
            Reference("course_ids", RecordKind.COURSE, "course_keys"),
        ),
        RecordType(RecordKind.BURSARY, "bursaries", models.Bursary, fields.BursaryFields),
        RecordType(RecordKind.RESOURCE, "resources", models.Resource, fields.ResourceFields),
    )
}


def derive_record_id(kind: RecordKind, key: str) -> UUID:
    """Return the id that the record with this `key` has in every database."""
    return uuid5(RECORD_ID_NAMESPACE, f"{kind}:{key}")
