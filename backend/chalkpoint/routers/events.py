from fastapi import APIRouter, Depends, status
from sqlalchemy import insert

from chalkpoint.dependencies import DatabaseDependency, limit_event_rate
from chalkpoint.models import UsageEvent
from chalkpoint.schemas.errors import describe_errors
from chalkpoint.schemas.events import Event

router = APIRouter(prefix="/events", tags=["events"])


@router.post(
    "",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(limit_event_rate)],
    responses=describe_errors(400, 413, 422, 429, 503),
)
async def create_event(event: Event, database: DatabaseDependency) -> None:
    await database.execute(
        insert(UsageEvent).values(
            name=event.name, occurred_at=event.ts, app_version=event.app_version
        )
    )
