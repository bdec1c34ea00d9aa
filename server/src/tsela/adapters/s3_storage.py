"""Stores files in a private bucket of any S3-compatible service."""

from collections.abc import Iterator
from typing import BinaryIO

import boto3

from tsela.settings import ProductionSettings

CHUNK_BYTES = 64 * 1024


class S3FileStorage:
    def __init__(self, settings: ProductionSettings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        )

    def save_file(self, key: str, content: BinaryIO) -> None:
        self._client.upload_fileobj(content, self._bucket, key)

    def read_file(self, key: str) -> Iterator[bytes]:
        response = self._client.get_object(Bucket=self._bucket, Key=key)
        return response["Body"].iter_chunks(CHUNK_BYTES)

    def delete_file(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)
