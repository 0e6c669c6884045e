"""FastAPI dependencies. They are coroutines because FastAPI runs plain functions in a thread."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from chalkpoint.database import Database
from chalkpoint.rate_limiter import RateLimiter
from chalkpoint.settings import Settings
from chalkpoint.share_store import ShareStore


@dataclass(frozen=True)
class AppResources:
    settings: Settings
    database: Database
    share_store: ShareStore
    share_rate_limiter: RateLimiter
    event_rate_limiter: RateLimiter


def get_resources(request: Request) -> AppResources:
    resources: AppResources = request.app.state.resources
    return resources


async def get_settings(request: Request) -> Settings:
    return get_resources(request).settings


async def get_database(request: Request) -> Database:
    return get_resources(request).database


async def get_share_store(request: Request) -> ShareStore:
    return get_resources(request).share_store


async def limit_share_rate(request: Request) -> None:
    get_resources(request).share_rate_limiter.check_request(request)


async def limit_event_rate(request: Request) -> None:
    get_resources(request).event_rate_limiter.check_request(request)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
ShareStoreDependency = Annotated[ShareStore, Depends(get_share_store)]
