"""An editor's writes to single records."""

import io
import itertools
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID, uuid4

from slugify import slugify
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsela.adapters.protocols import Adapters
from tsela.catalogue.enums import RecordStatus
from tsela.catalogue.fields import RecordFields
from tsela.catalogue.models import Attachment, AttachmentOwner, CatalogueRecord
from tsela.catalogue.record_types import RecordType
from tsela.catalogue.writer import AttachmentWrite, RecordWrite, lock_catalogue, write_records
from tsela.editor.uploads import Upload
from tsela.errors import ApiError, ErrorCode

MAX_SLUG_LENGTH = 100
PDF_SIGNATURE = b"%PDF-"


@dataclass(frozen=True)
class RecordService:
    """Serves one request. Each `updated_at` parameter is the value that the editor read."""

    record_type: RecordType
    session: Session
    adapters: Adapters
    editor_id: UUID

    def get_record(self, record_id: UUID) -> CatalogueRecord:
        record = self.session.get(self.record_type.model, record_id)
        if record is None:
            message = f"No {self.record_type.kind} has the id {record_id}"
            raise ApiError(404, ErrorCode.NOT_FOUND, message)
        return record

    def create_draft(self, fields: RecordFields) -> CatalogueRecord:
        # The lock keeps the key unused until the commit.
        lock_catalogue(self.session)
        key = self._generate_key(self.record_type.get_title(fields))
        return self._commit_write(RecordWrite(key, fields, RecordStatus.DRAFT, None))

    def update_fields(
        self, record_id: UUID, updated_at: datetime, fields: RecordFields
    ) -> CatalogueRecord:
        record = self.get_record(record_id)
        return self._commit_write(RecordWrite(record.key, fields, record.status, updated_at))

    def change_status(
        self, record_id: UUID, updated_at: datetime, status: RecordStatus
    ) -> CatalogueRecord:
        write = self._build_unchanged_write(self.get_record(record_id), updated_at)
        return self._commit_write(replace(write, status=status))

    def attach_file(self, record_id: UUID, updated_at: datetime, upload: Upload) -> CatalogueRecord:
        if not upload.content.startswith(PDF_SIGNATURE):
            raise ApiError(422, ErrorCode.INVALID_FILE, f"{upload.file_name} is not a PDF file")
        attachment = Attachment(
            id=uuid4(), file_name=upload.file_name, size_bytes=len(upload.content)
        )
        self.adapters.file_storage.save_file(attachment.storage_key, io.BytesIO(upload.content))
        try:
            return self.replace_attachment(record_id, updated_at, attachment)
        except ApiError:
            self.adapters.file_storage.delete_file(attachment.storage_key)
            raise

    def replace_attachment(
        self, record_id: UUID, updated_at: datetime, attachment: Attachment | None
    ) -> CatalogueRecord:
        record = self.get_record(record_id)
        old_attachment = record.attachment if isinstance(record, AttachmentOwner) else None
        write = self._build_unchanged_write(record, updated_at)
        self._commit_write(replace(write, attachment_write=AttachmentWrite(attachment)))
        if old_attachment is not None:
            self.adapters.file_storage.delete_file(old_attachment.storage_key)
        return record

    def _build_unchanged_write(self, record: CatalogueRecord, updated_at: datetime) -> RecordWrite:
        fields = self.record_type.fields_schema.model_validate(record)
        return RecordWrite(record.key, fields, record.status, updated_at)

    def _commit_write(self, write: RecordWrite) -> CatalogueRecord:
        [record] = write_records(self.session, self.record_type, [write], editor_id=self.editor_id)
        self.session.commit()
        if record.updated_at != write.expected_updated_at:
            self.adapters.catalogue_events.publish_change()
        return record

    def _generate_key(self, title: str) -> str:
        slug = slugify(title, max_length=MAX_SLUG_LENGTH) or self.record_type.kind.value
        key_column = self.record_type.model.key
        used_keys = set(self.session.scalars(select(key_column).where(key_column.startswith(slug))))
        candidates = itertools.chain([slug], (f"{slug}-{number}" for number in itertools.count(2)))
        return next(key for key in candidates if key not in used_keys)
