"""What the tests of several features share."""

import json
import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from unittest.mock import patch
from uuid import uuid4

from dev.paths import SERVER_DIRECTORY
from tsela.errors import build_unavailable_error

JSON_HEADERS = {"Content-Type": "application/json"}
OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = {
    (method, path): operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def substitute_path_parameters(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path.replace("{kind}", "course"))


def send_json(client, method, path, body):
    """`json.dumps` escapes a lone surrogate, as `JSON.stringify` does and httpx does not."""
    return client.request(method, path, content=json.dumps(body), headers=JSON_HEADERS)


def simulate_queue_outage(adapters):
    error = build_unavailable_error("task queue")
    return patch.object(adapters.task_queue, "enqueue_task", side_effect=error)


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def run_concurrently(actions):
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
