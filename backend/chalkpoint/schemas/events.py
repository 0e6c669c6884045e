from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from chalkpoint.schemas.base import ApiModel

EventName = Literal[
    "app_opened",
    "play_created",
    "pattern_used",
    "gif_exported",
    "video_exported",
    "narration_exported",
    "link_created",
    "restring_logged",
    "backup_imported",
    "pro_purchased",
]

# Wide enough for a device with a wrong clock, and convertible to UTC at any offset.
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)


class Event(ApiModel):
    name: EventName
    ts: Annotated[AwareDatetime, Field(strict=False, ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP)]
    app_version: Annotated[str, Field(pattern=r"^[0-9A-Za-z.+-]{1,32}$")]
