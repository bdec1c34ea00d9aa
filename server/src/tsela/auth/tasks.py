"""The auth background tasks."""

from celery import Celery

from tsela.context import AppContext


def register_tasks(celery: Celery, context: AppContext) -> None:
    """Register each task with `celery` under its function's name."""
