"""The records nested in a play. src/domain/play/schema.ts declares the same rules for the app."""

from typing import Annotated, Literal

from pydantic import Field

from chalkpoint.schemas.base import ApiModel, Text

# JavaScript's Number.MAX_SAFE_INTEGER: the app could not read a larger integer back.
MAX_SAFE_INTEGER = 2**53 - 1

RecordId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
Fraction = Annotated[float, Field(ge=0, le=1)]
ControlCoordinate = Annotated[float, Field(ge=-1, le=2)]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class Point(ApiModel):
    """A position on the surface, run-off included. The origin is top left."""

    x: Fraction
    y: Fraction


class ControlPoint(ApiModel):
    x: ControlCoordinate
    y: ControlCoordinate


class PieceBase(ApiModel):
    id: RecordId
    team: Literal["A", "B", "none"]
    label: Annotated[Text, Field(max_length=20)]
    x: Fraction
    y: Fraction
    z: Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]


class Player(PieceBase):
    kind: Literal["player"]


class Equipment(PieceBase):
    kind: Literal["cone", "target", "basket"]


class CueTiming(ApiModel):
    order: NonNegativeInteger
    fraction: Fraction


class Cue(PieceBase):
    kind: Literal["cue"]
    label: Annotated[Text, Field(max_length=40)]
    timing: CueTiming | None = None
    path_id: RecordId | None = None


class PathBase(ApiModel):
    """A quadratic curve that runs in step `order`."""

    id: RecordId
    order: NonNegativeInteger
    start: Point
    control: ControlPoint
    end: Point
    duration_ms: Annotated[int, Field(ge=300, le=3000)]
    start_ms: NonNegativeInteger


class Shot(PathBase):
    kind: Literal["shot"]
    from_piece_id: RecordId | None = None
    shot_type: Literal["flat", "topspin", "slice", "lob"]
    is_feed: bool
    bounce_fraction: Fraction | None = None
    rebound_end: Point | None = None


class Move(PathBase):
    kind: Literal["move"]
    from_piece_id: RecordId


class PendingFeed(Point):
    """A ball that has not been hit yet."""

    piece_id: RecordId | None = None


Piece = Annotated[Player | Equipment | Cue, Field(discriminator="kind")]
Path = Annotated[Shot | Move, Field(discriminator="kind")]
