import asyncio
import re
import secrets
import string
from dataclasses import dataclass

from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, any_, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from chalkpoint.database import Database
from chalkpoint.models import SharedPlay
from chalkpoint.schemas.shares import Share

SHARE_ID_LENGTH = 10
SHARE_ID_ALPHABET = string.ascii_letters + string.digits
SHARE_ID_PATTERN = re.compile(f"[A-Za-z0-9]{{{SHARE_ID_LENGTH}}}")

SELECT_SHARES = select(
    SharedPlay.share_id, SharedPlay.format_version, SharedPlay.play_json, SharedPlay.share_name
).where(SharedPlay.share_id == any_(bindparam("share_ids", type_=ARRAY(Text))))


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


class ShareStore:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._batch_share_ids: list[str] = []
        self._batch_task: asyncio.Task[dict[str, StoredShare]] | None = None

    async def insert_share(self, share: Share) -> str:
        """Commit `share` under an unused random id and return that id."""
        statement = insert(SharedPlay).values(
            format_version=share.format_version,
            play_json=share.play_json.model_dump_json(),
            share_name=share.share_name,
        )
        while True:
            share_id = generate_share_id()
            result = await self._database.execute(
                statement.values(share_id=share_id).on_conflict_do_nothing()
            )
            if result.rowcount == 1:
                return share_id

    async def find_share(self, share_id: str) -> StoredShare | None:
        """Lookups made in the same event loop iteration share one query.

        A query costs a worker more CPU time than the rest of a request, however many rows it reads.
        """
        # PostgreSQL rejects some strings, such as those with NUL, which would fail the whole batch.
        if not SHARE_ID_PATTERN.fullmatch(share_id):
            return None
        self._batch_share_ids.append(share_id)
        if self._batch_task is None:
            self._batch_task = asyncio.create_task(self._read_batch())
        # Cancelling one request must not cancel the query of the others.
        shares = await asyncio.shield(self._batch_task)
        return shares.get(share_id)

    async def delete_share(self, share_id: str) -> bool:
        """Return whether a share with `share_id` existed."""
        statement = delete(SharedPlay).where(SharedPlay.share_id == share_id)
        return (await self._database.execute(statement)).rowcount == 1

    async def _read_batch(self) -> dict[str, StoredShare]:
        share_ids = self._batch_share_ids
        self._batch_share_ids, self._batch_task = [], None
        rows = await self._database.execute(SELECT_SHARES, {"share_ids": share_ids})
        return {share_id: StoredShare(*columns) for share_id, *columns in rows}
