from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from chalkpoint.database import Database
from chalkpoint.dependencies import AppResources
from chalkpoint.error_handlers import add_error_handlers
from chalkpoint.middleware.body_limit import BodyLimitMiddleware
from chalkpoint.middleware.default_headers import DefaultHeadersMiddleware
from chalkpoint.rate_limiter import RateLimiter
from chalkpoint.routers import app_links, events, health, pages, shares
from chalkpoint.settings import Settings
from chalkpoint.share_store import ShareStore
from chalkpoint.static_files import mount_static_files


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    database = Database(settings)
    resources = AppResources(
        settings=settings,
        database=database,
        share_store=ShareStore(database),
        share_rate_limiter=RateLimiter(settings.shares_per_minute),
        event_rate_limiter=RateLimiter(settings.events_per_minute),
    )

    @asynccontextmanager
    async def close_database_on_shutdown(_: FastAPI) -> AsyncIterator[None]:
        yield
        await database.close()

    app = FastAPI(
        title="Chalkpoint",
        version="1.0.0",
        lifespan=close_database_on_shutdown,
        # FastAPI's documentation pages load scripts from another origin.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # OpenTelemetry spans would export client addresses and share ids.
        telemetry={"auto_configure": False},
    )
    app.state.resources = resources

    for module in (shares, pages, events, health, app_links):
        app.include_router(module.router)
    mount_static_files(app, settings)
    add_error_handlers(app)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=6)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(
        ProxyHeadersMiddleware,
        trusted_hosts=[str(network) for network in settings.trusted_proxies],
    )
    return app
