import re
import secrets
import string
from dataclasses import dataclass

from pydantic_core import to_json
from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from chalkpoint.database import Database
from chalkpoint.models import SharedPlay
from chalkpoint.schemas.shares import Share

SHARE_ID_LENGTH = 10
SHARE_ID_ALPHABET = string.ascii_letters + string.digits
SHARE_ID_PATTERN = re.compile(f"[A-Za-z0-9]{{{SHARE_ID_LENGTH}}}")

SELECT_SHARE = select(SharedPlay.format_version, SharedPlay.play_json, SharedPlay.share_name).where(
    SharedPlay.share_id == bindparam("share_id")
)


@dataclass(frozen=True, slots=True)
class StoredShare:
    format_version: int
    play_json: str
    share_name: str | None

    def serialize(self) -> bytes:
        """Return the JSON of a `Share` without parsing `play_json`."""
        return b'{"formatVersion":%d,"playJson":%b,"shareName":%b}' % (
            self.format_version,
            self.play_json.encode(),
            to_json(self.share_name),
        )


def generate_share_id() -> str:
    return "".join(secrets.choice(SHARE_ID_ALPHABET) for _ in range(SHARE_ID_LENGTH))


async def insert_share(database: Database, share: Share) -> str:
    """Commit `share` under an unused random id and return that id."""
    statement = insert(SharedPlay).values(
        format_version=share.format_version,
        play_json=share.play_json.model_dump_json(),
        share_name=share.share_name,
    )
    while True:
        share_id = generate_share_id()
        result = await database.execute(
            statement.values(share_id=share_id).on_conflict_do_nothing()
        )
        if result.rowcount == 1:
            return share_id


async def find_share(database: Database, share_id: str) -> StoredShare | None:
    # PostgreSQL rejects some strings, such as those with NUL, as query parameters.
    if not SHARE_ID_PATTERN.fullmatch(share_id):
        return None
    row = (await database.execute(SELECT_SHARE, {"share_id": share_id})).first()
    return None if row is None else StoredShare(*row)


async def delete_share(database: Database, share_id: str) -> bool:
    """Return whether a share with `share_id` existed."""
    result = await database.execute(delete(SharedPlay).where(SharedPlay.share_id == share_id))
    return result.rowcount == 1
