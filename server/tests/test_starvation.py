"""More concurrent requests than a process has threads or database connections."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event
from unittest.mock import patch

from dev.processes import wait_until
from tests.editor.helpers import PDF_CONTENT, download_attachment, upload_attachment
from tests.helpers import run_concurrently
from tsela.catalogue import service

REQUEST_COUNT = 150


def test_burst_of_requests_with_sessions_does_not_deadlock(guest_client):
    responses = run_concurrently([lambda: guest_client.get("/health")] * REQUEST_COUNT)

    assert {response.status_code for response in responses} == {200}


def test_unresponsive_storage_does_not_block_other_routes(
    guest_client, editor_client, adapters, bursary
):
    upload = upload_attachment(editor_client, "bursary", bursary)
    is_responsive = Event()

    def read_file(_key):
        is_responsive.wait()
        return iter([PDF_CONTENT])

    with (
        patch.object(adapters.file_storage, "read_file", read_file),
        patch.object(
            service, "get_published_attachment", wraps=service.get_published_attachment
        ) as lookup,
        ThreadPoolExecutor(REQUEST_COUNT + 1) as executor,
    ):
        try:
            for _ in range(REQUEST_COUNT):
                executor.submit(download_attachment, guest_client, upload)
            wait_until(lambda: len(lookup.call_args_list) == REQUEST_COUNT)

            response = executor.submit(guest_client.get, "/health").result(timeout=60)
        finally:
            is_responsive.set()

    assert response.status_code == 200
