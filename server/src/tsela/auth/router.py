"""The sign-in and account routes."""

from fastapi import APIRouter, Request
from slowapi import Limiter

from tsela.auth import service
from tsela.auth.dependencies import CurrentUser
from tsela.auth.schemas import Account, SignInCodeRequest, SignInRequest, SignInResponse
from tsela.dependencies import ContextDep, SessionDep
from tsela.errors import declare_errors

# These are loose, because a whole school shares one IP address.
CODE_REQUEST_LIMIT_PER_IP = "200/minute;1000/hour"
VERIFICATION_LIMIT_PER_IP = "400/minute;2000/hour"


def create_router(limiter: Limiter) -> APIRouter:
    router = APIRouter(tags=["auth"])

    @router.post("/auth/request", status_code=204, responses=declare_errors(400, 413, 429))
    @limiter.limit(CODE_REQUEST_LIMIT_PER_IP)
    def request_sign_in_code(
        request: Request, body: SignInCodeRequest, context: ContextDep, session: SessionDep
    ) -> None:
        """A 429 is `rate_limited` or `too_many_attempts`; a limit per address sets `retryAt`."""
        service.request_sign_in_code(context, session, body)

    @router.post("/auth/verify", responses=declare_errors(400, 413, 429))
    @limiter.limit(VERIFICATION_LIMIT_PER_IP)
    def verify_sign_in_code(
        request: Request, body: SignInRequest, context: ContextDep, session: SessionDep
    ) -> SignInResponse:
        """A refused code is 400 `wrong_code`, 400 `expired_code` or 429 `too_many_attempts`."""
        return service.verify_sign_in_code(context, session, body)

    @router.get("/account", responses=declare_errors(401))
    def get_account(user: CurrentUser) -> Account:
        return Account.model_validate(user)

    @router.delete("/account", status_code=204, responses=declare_errors(401))
    def delete_account(user: CurrentUser, session: SessionDep) -> None:
        service.delete_account(session, user.id)

    return router
