from typing import Any

from pydantic import BaseModel


class ErrorResponse(BaseModel):
    detail: str


class FieldError(BaseModel):
    type: str
    loc: list[str | int]
    msg: str


class ValidationErrorResponse(BaseModel):
    detail: list[FieldError]


ERROR_DESCRIPTIONS = {
    400: "The body is not parsable JSON.",
    404: "No share has this id.",
    413: "The body exceeds 128 KB.",
    422: "A field is invalid; `loc` names it.",
    429: "The client exceeded its rate limit; `Retry-After` gives the delay in seconds.",
    503: "The database is unavailable.",
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `status_codes` for a route."""
    return {
        status_code: {
            "description": ERROR_DESCRIPTIONS[status_code],
            "model": ValidationErrorResponse if status_code == 422 else ErrorResponse,
        }
        for status_code in status_codes
    }
