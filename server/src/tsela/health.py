"""The route that load balancers and start-up scripts poll."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tsela.dependencies import SessionDep
from tsela.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDep) -> Health:
    session.execute(select(1))
    return Health(status="ok")
