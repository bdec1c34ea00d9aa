"""moto intercepts boto3 within the process, so these tests send no network request."""

import io

import boto3
import pytest
from moto import mock_aws
from pydantic import SecretStr

from tsela.adapters.s3_storage import S3FileStorage
from tsela.errors import ApiError
from tsela.settings import ProductionSettings

ENDPOINT_URL = "https://storage.invalid"


@pytest.fixture(autouse=True)
def s3_service(monkeypatch):
    monkeypatch.setenv("MOTO_S3_CUSTOM_ENDPOINTS", ENDPOINT_URL)
    with mock_aws():
        client = boto3.client("s3", endpoint_url=ENDPOINT_URL, region_name="us-east-1")
        client.create_bucket(Bucket="tsela")
        yield


def create_storage(bucket="tsela"):
    settings = ProductionSettings.model_construct(
        s3_bucket=bucket,
        s3_endpoint_url=ENDPOINT_URL,
        s3_access_key_id="test",
        s3_secret_access_key=SecretStr("test"),
    )
    return S3FileStorage(settings)


def test_reads_a_saved_file():
    storage = create_storage()
    content = bytes(range(256)) * 1_000

    storage.save_file("a.pdf", io.BytesIO(content))

    assert b"".join(storage.read_file("a.pdf")) == content


def test_cannot_read_a_deleted_file():
    storage = create_storage()
    storage.save_file("a.pdf", io.BytesIO(b"content"))

    storage.delete_file("a.pdf")

    with pytest.raises(ApiError):
        storage.read_file("a.pdf")


def test_failed_save_raises_503():
    with pytest.raises(ApiError) as error:
        create_storage("absent").save_file("a.pdf", io.BytesIO(b"content"))

    assert error.value.status_code == 503


def test_failed_deletion_is_only_logged(caplog):
    create_storage("absent").delete_file("a.pdf")

    assert "a.pdf failed" in caplog.text
