"""The sync routes."""

from fastapi import APIRouter
from slowapi import Limiter


def create_router(limiter: Limiter) -> APIRouter:
    return APIRouter(tags=["sync"])
