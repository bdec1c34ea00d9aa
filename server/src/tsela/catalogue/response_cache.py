"""Keeps compressed `GET /catalogue` bodies, so that each is built once per catalogue change."""

import gzip
from bisect import bisect_right
from datetime import datetime
from threading import Condition

from cachetools import LRUCache, cached
from sqlalchemy.orm import Session, sessionmaker

from tsela.catalogue.service import (
    CatalogueVersion,
    get_catalogue_version,
    list_update_times,
    read_catalogue,
)
from tsela.catalogue.snapshot import CatalogueSnapshot

MAX_CACHE_BYTES = 32 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 1024


class CatalogueResponseCache:
    def __init__(self, session_factory: sessionmaker[Session]) -> None:
        self._session_factory = session_factory
        self._snapshot = CatalogueSnapshot(session_factory)
        bodies: LRUCache[object, bytes] = LRUCache(
            MAX_CACHE_BYTES, getsizeof=lambda body: len(body) + ENTRY_OVERHEAD_BYTES
        )
        # With a condition, concurrent requests for one body wait for a single build.
        self._get_cached_body = cached(bodies, condition=Condition())(self._build_body)
        update_times: LRUCache[object, list[datetime]] = LRUCache(maxsize=1)
        self._get_update_times = cached(update_times, condition=Condition())(
            self._load_update_times
        )

    def get_gzipped_body(self, since: datetime | None) -> bytes:
        # Read on every request, so that a write by another process is seen at once.
        with self._session_factory() as session:
            version = get_catalogue_version(session)
        return self._get_cached_body(version, since and self._round_cursor_down(version, since))

    def _round_cursor_down(self, version: CatalogueVersion, since: datetime) -> datetime | None:
        """Cursors that select the same records share a body, so a new `since` costs no build."""
        update_times = self._get_update_times(version)
        index = bisect_right(update_times, since)
        return update_times[index - 1] if index else None

    def _load_update_times(self, _version: CatalogueVersion) -> list[datetime]:
        with self._session_factory() as session:
            return list_update_times(session)

    def _build_body(self, _version: CatalogueVersion, since: datetime | None) -> bytes:
        """`_version` is only part of the cache key: the body carries the cursor it was read at."""
        if since is None:
            return gzip.compress(self._snapshot.serialize_catalogue().encode())
        with self._session_factory() as session:
            catalogue = read_catalogue(session, since)
        return gzip.compress(catalogue.model_dump_json().encode())
