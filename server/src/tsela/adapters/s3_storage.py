"""Stores files in a private bucket of any S3-compatible service."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import BinaryIO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from tsela.errors import ApiError, build_unavailable_error
from tsela.settings import ProductionSettings

CHUNK_BYTES = 64 * 1024
CLIENT_CONFIG = Config(
    # With the defaults, an outage holds a request's thread for five minutes.
    connect_timeout=3,
    read_timeout=20,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Not every S3-compatible service accepts the checksum trailers that boto3 sends by default.
    request_checksum_calculation="when_required",
)

logger = logging.getLogger(__name__)


class S3FileStorage:
    def __init__(self, settings: ProductionSettings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def save_file(self, key: str, content: BinaryIO) -> None:
        with convert_storage_errors(key):
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def read_file(self, key: str) -> Iterator[bytes]:
        with convert_storage_errors(key):
            response = self._client.get_object(Bucket=self._bucket, Key=key)
        return response["Body"].iter_chunks(CHUNK_BYTES)

    def delete_file(self, key: str) -> None:
        with suppress(ApiError), convert_storage_errors(key):
            self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def convert_storage_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.warning("The storage request for key %s failed: %s", key, error)
        raise build_unavailable_error("file storage") from error
