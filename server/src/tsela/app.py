"""Builds the FastAPI application from settings and adapters."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI, Response
from slowapi import Limiter
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from tsela import health
from tsela.adapters.protocols import Adapters
from tsela.advisor import router as advisor_router
from tsela.auth import router as auth_router
from tsela.body_limit import BodyLimitMiddleware
from tsela.catalogue import router as catalogue_router
from tsela.catalogue.attachment_routes import PDF_MEDIA_TYPE
from tsela.catalogue.response_cache import CatalogueResponseCache
from tsela.context import create_context
from tsela.editor import router as editor_router
from tsela.error_handlers import register_error_handlers
from tsela.errors import declare_errors
from tsela.settings import Settings
from tsela.sync import router as sync_router


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    context = create_context(settings, adapters)
    app = define_api(adapters.limiter)
    app.state.context = context
    app.state.limiter = adapters.limiter
    app.state.catalogue_response_cache = CatalogueResponseCache(context.session_factory)
    return app


def define_api(limiter: Limiter) -> FastAPI:
    """Return the routes without their state, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Tsela API",
        version=version("tsela"),
        lifespan=close_connections_on_exit,
        dependencies=[Depends(disable_http_caching)],
        responses=declare_errors(422, 503),
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # These pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, PDF_MEDIA_TYPE),
    )
    register_error_handlers(app)
    app.include_router(health.router)
    app.include_router(catalogue_router.router)
    app.include_router(editor_router.router)
    # slowapi's decorators belong to one limiter, so a router that uses them is built per app.
    app.include_router(auth_router.create_router(limiter))
    app.include_router(sync_router.router)
    app.include_router(advisor_router.create_router(limiter))
    return app


@asynccontextmanager
async def close_connections_on_exit(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.context.engine.dispose()


async def disable_http_caching(response: Response) -> None:
    """Android and iOS otherwise keep responses, private ones included, in a disk cache."""
    response.headers["Cache-Control"] = "no-store"
