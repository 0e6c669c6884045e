from collections import Counter
from collections.abc import Hashable, Iterable
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from chalkpoint.schemas.base import ApiModel, Instant, Text
from chalkpoint.schemas.play_records import (
    Cue,
    Equipment,
    Path,
    PendingFeed,
    Piece,
    Player,
    RecordId,
    Shot,
)

MAX_PLAYER_COUNT = {"singles": 2, "doubles": 4}
MAX_EQUIPMENT_COUNT = 20
MAX_CUE_COUNT = 30
MAX_PIECE_COUNT = MAX_PLAYER_COUNT["doubles"] + MAX_EQUIPMENT_COUNT + MAX_CUE_COUNT
MAX_PATH_COUNT = 30


def find_duplicates(values: Iterable[Hashable]) -> list[Hashable]:
    return [value for value, count in Counter(values).items() if count > 1]


class Play(ApiModel):
    """A play that the app can open. The app repairs derived values, such as `startMs`."""

    id: RecordId
    title: Annotated[Text, Field(min_length=1, max_length=60)]
    sport: Literal["tennis", "padel", "pickleball"]
    format: Literal["singles", "doubles"]
    situation: Annotated[Text, Field(max_length=40)]
    created_at: Instant
    updated_at: Instant
    source_template_id: RecordId | None = None
    share_id: RecordId | None = None
    deleted: bool
    pending_feed: PendingFeed | None = None
    pieces: Annotated[list[Piece], Field(max_length=MAX_PIECE_COUNT)]
    paths: Annotated[list[Path], Field(max_length=MAX_PATH_COUNT)]

    @model_validator(mode="after")
    def check_format(self) -> Self:
        if self.sport == "padel" and self.format == "singles":
            raise ValueError("format must be doubles when sport is padel")
        return self

    @model_validator(mode="after")
    def check_piece_counts(self) -> Self:
        limits = {
            Player: MAX_PLAYER_COUNT[self.format],
            Equipment: MAX_EQUIPMENT_COUNT,
            Cue: MAX_CUE_COUNT,
        }
        for piece_type, max_count in limits.items():
            count = sum(isinstance(piece, piece_type) for piece in self.pieces)
            if count > max_count:
                raise ValueError(
                    f"pieces has {count} {piece_type.__name__} records; the limit is {max_count}"
                )
        return self

    @model_validator(mode="after")
    def check_uniqueness(self) -> Self:
        record_ids = [piece.id for piece in self.pieces] + [path.id for path in self.paths]
        if duplicate_ids := find_duplicates(record_ids):
            raise ValueError(f"pieces and paths contain id {duplicate_ids[0]} more than once")
        shot_orders = [path.order for path in self.paths if isinstance(path, Shot)]
        if duplicate_orders := find_duplicates(shot_orders):
            raise ValueError(f"paths has more than one shot with order {duplicate_orders[0]}")
        return self

    @model_validator(mode="after")
    def check_references(self) -> Self:
        player_ids = {piece.id for piece in self.pieces if piece.kind == "player"}
        basket_ids = {piece.id for piece in self.pieces if piece.kind == "basket"}
        holder_ids = {None, *player_ids, *basket_ids}
        path_ids = {None, *(path.id for path in self.paths)}
        for path in self.paths:
            if path.kind == "move" and path.from_piece_id not in player_ids:
                raise ValueError(f"fromPieceId of move {path.id} is not a player")
            if path.kind == "shot" and path.from_piece_id not in holder_ids:
                raise ValueError(f"fromPieceId of shot {path.id} is not a player or basket")
        for piece in self.pieces:
            if piece.kind == "cue" and piece.path_id not in path_ids:
                raise ValueError(f"pathId of cue {piece.id} is not a path")
        if self.pending_feed and self.pending_feed.piece_id not in holder_ids:
            raise ValueError("pendingFeed.pieceId is not a player or basket")
        return self
