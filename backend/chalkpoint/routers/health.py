from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from chalkpoint.dependencies import DatabaseDependency
from chalkpoint.schemas.base import ApiModel
from chalkpoint.schemas.errors import describe_errors

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(503))
async def get_health(database: DatabaseDependency) -> Health:
    await database.execute(select(1))
    return Health(status="ok")
