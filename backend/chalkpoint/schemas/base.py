from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot hold NUL. Matching a pattern also makes pydantic reject lone surrogates.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]


def check_calendar_instant(value: str) -> str:
    try:
        datetime.fromisoformat(value).astimezone(UTC)
    except OverflowError as error:
        raise ValueError("year in UTC must be between 1 and 9999") from error
    return value


# Kept as a string, so that a share returns the timestamps exactly as they were posted.
Instant = Annotated[
    str,
    Field(
        pattern=(
            r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}(\.[0-9]{1,9})?"
            r"(Z|[+-][0-9]{2}:[0-5][0-9])$"
        ),
        json_schema_extra={"format": "date-time"},
    ),
    AfterValidator(check_calendar_instant),
]


class ApiModel(BaseModel):
    """A JSON object with camelCase keys. No value is coerced, and unknown keys are dropped."""

    model_config = ConfigDict(
        alias_generator=to_camel, serialize_by_alias=True, strict=True, allow_inf_nan=False
    )
