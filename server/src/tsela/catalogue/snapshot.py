"""The whole catalogue as JSON, kept current by merging deltas as a phone does.

Reading every record again after each edit would slow all requests while an editor works.
"""

from datetime import datetime
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session, sessionmaker

from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.schemas import CatalogueResponse
from tsela.catalogue.service import read_catalogue

LIST_NAMES = [*(item.plural_name for item in RECORD_TYPES.values()), "retired_records"]


class SerializedRecord(NamedTuple):
    list_name: str
    json: str


class CatalogueSnapshot:
    def __init__(self, session_factory: sessionmaker[Session]) -> None:
        self._session_factory = session_factory
        self._lock = Lock()
        self._records: dict[UUID, SerializedRecord] = {}
        self._cursor: datetime | None = None
        self._dataset_id: UUID | None = None

    def serialize_catalogue(self) -> str:
        """Return the JSON of the current full `CatalogueResponse`."""
        with self._lock:
            delta = self._read_changes(self._cursor)
            if self._dataset_id not in (None, delta.dataset_id):
                delta = self._read_changes(since=None)
                self._records.clear()
            self._merge_delta(delta)
            members = [self._serialize_list(list_name) for list_name in LIST_NAMES]
        scalar_members = delta.model_dump_json(exclude=set(LIST_NAMES)).strip("{}")
        return "{" + ",".join([*members, scalar_members]) + "}"

    def _read_changes(self, since: datetime | None) -> CatalogueResponse:
        with self._session_factory() as session:
            return read_catalogue(session, since)

    def _merge_delta(self, delta: CatalogueResponse) -> None:
        for list_name in LIST_NAMES:
            for record in getattr(delta, list_name):
                self._records[record.id] = SerializedRecord(list_name, record.model_dump_json())
        self._cursor = delta.next_cursor
        self._dataset_id = delta.dataset_id

    def _serialize_list(self, list_name: str) -> str:
        items = (record.json for record in self._records.values() if record.list_name == list_name)
        return f'"{to_camel(list_name)}":[{",".join(items)}]'
