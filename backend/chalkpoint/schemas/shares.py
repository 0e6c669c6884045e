from typing import Annotated

from pydantic import Field, field_validator

from chalkpoint.schemas.base import ApiModel, Text
from chalkpoint.schemas.play import Play

FORMAT_VERSION = 1
MAX_SHARE_NAME_LENGTH = 40


class Share(ApiModel):
    format_version: Annotated[int, Field(ge=1, le=FORMAT_VERSION)]
    play_json: Play
    share_name: Annotated[Text, Field(max_length=MAX_SHARE_NAME_LENGTH)] | None = None

    @field_validator("share_name")
    @classmethod
    def discard_blank_name(cls, value: str | None) -> str | None:
        return (value or "").strip() or None


class CreatedShare(ApiModel):
    share_id: str
