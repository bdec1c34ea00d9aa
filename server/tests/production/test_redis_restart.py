from dev.processes import wait_until
from tests.auth.helpers import request_code


def test_code_requests_resume_after_a_redis_restart(guest_client, deployment):
    request_code(guest_client).raise_for_status()
    deployment.redis.stop()
    assert request_code(guest_client).status_code == 503

    deployment.redis.start()

    wait_until(lambda: request_code(guest_client).status_code == 204)
