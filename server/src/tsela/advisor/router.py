"""The advisor route."""

from datetime import timedelta

from fastapi import APIRouter, Depends, Request
from slowapi import Limiter
from slowapi.errors import RateLimitExceeded
from slowapi.util import get_remote_address

from tsela.advisor import service
from tsela.advisor.quota import Caller, hash_key
from tsela.advisor.schemas import AdvisorRequest, AdvisorResponse
from tsela.auth.dependencies import OptionalUser
from tsela.dependencies import ContextDep
from tsela.errors import ApiError, ErrorCode, declare_errors

# Loose, because a school shares one IP address.
REQUESTS_PER_MINUTE_PER_IP = 300


def hash_ip_address(request: Request) -> str:
    return hash_key(get_remote_address(request), request.app.state.context.settings)


def create_router(limiter: Limiter) -> APIRouter:
    router = APIRouter(tags=["advisor"])

    @limiter.limit(f"{REQUESTS_PER_MINUTE_PER_IP}/minute", key_func=hash_ip_address)
    def count_request(request: Request) -> None:
        """The decorator does the counting."""

    # A synchronous dependency, so that slowapi's blocking Redis call stays off the event loop.
    def enforce_burst_limit(request: Request, context: ContextDep) -> None:
        try:
            count_request(request)
        except RateLimitExceeded as error:
            retry_at = context.adapters.get_current_time() + timedelta(minutes=1)
            raise ApiError(429, ErrorCode.RATE_LIMITED, error.detail, retry_at=retry_at) from None

    @router.post(
        "/advisor",
        dependencies=[Depends(enforce_burst_limit)],
        responses=declare_errors(400, 401, 413, 429, 502, 504),
    )
    async def ask_advisor(
        body: AdvisorRequest, request: Request, context: ContextDep, user: OptionalUser
    ) -> AdvisorResponse:
        caller = Caller(
            user_id=user.id if user else None,
            installation_id=body.installation_id,
            ip_address=get_remote_address(request),
        )
        return await service.answer_message(context, caller, body)

    return router
