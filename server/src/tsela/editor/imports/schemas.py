"""An import job as the app polls it."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from tsela.catalogue.enums import RecordKind
from tsela.editor.schemas import FieldChange
from tsela.schemas import ApiModel


class ImportStatus(StrEnum):
    PLANNING = auto()
    PREVIEW = auto()
    APPLYING = auto()
    DONE = auto()
    FAILED = auto()


class ImportFailureCode(StrEnum):
    INVALID_FILE = auto()
    FILE_TOO_LARGE = auto()
    RECORDS_CHANGED = auto()
    INTERRUPTED = auto()


class ImportFailure(ApiModel):
    """A failed job has written nothing."""

    code: ImportFailureCode
    message: str


class ImportCreate(ApiModel):
    key: str
    title: str


class ImportUpdate(ApiModel):
    key: str
    title: str
    changes: list[FieldChange]


class ImportRowError(ApiModel):
    row: int = Field(description="As the spreadsheet numbers it.")
    column: str
    value: str
    message: str


class ImportPreview(ApiModel):
    """The counts cover the whole file. Each list holds at most its first 100 items."""

    create_count: int
    update_count: int
    unchanged_count: int
    invalid_row_count: int
    creates: list[ImportCreate]
    updates: list[ImportUpdate]
    errors: list[ImportRowError]


class ImportJob(ApiModel):
    id: UUID
    kind: RecordKind
    file_name: str
    status: ImportStatus
    progress: float = Field(description="Of planning or of applying, from 0 to 1.")
    preview: ImportPreview | None
    failure: ImportFailure | None
