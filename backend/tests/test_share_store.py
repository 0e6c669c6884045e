import asyncio
from collections.abc import AsyncIterator

import pytest

from chalkpoint.database import Database
from chalkpoint.schemas.shares import Share
from chalkpoint.share_store import ShareStore
from tests.conftest import create_settings
from tests.support.payloads import create_share

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend() -> str:
    return "asyncio"


@pytest.fixture
async def store(database_url: str) -> AsyncIterator[ShareStore]:
    database = Database(create_settings(database_url=database_url))
    yield ShareStore(database)
    await database.close()


async def insert_named_share(store: ShareStore, share_name: str) -> str:
    return await store.insert_share(Share.model_validate(create_share(share_name=share_name)))


async def test_concurrent_lookups_each_get_their_own_share(store: ShareStore) -> None:
    ana_id, ben_id = await insert_named_share(store, "Ana"), await insert_named_share(store, "Ben")

    shares = await asyncio.gather(*map(store.find_share, [ben_id, "A" * 10, ana_id, "\0", ben_id]))

    assert [share and share.share_name for share in shares] == ["Ben", None, "Ana", None, "Ben"]


async def test_cancelled_lookup_does_not_cancel_a_concurrent_one(store: ShareStore) -> None:
    share_id = await insert_named_share(store, "Ana")
    cancelled, remaining = (asyncio.create_task(store.find_share(share_id)) for _ in range(2))
    await asyncio.sleep(0)

    cancelled.cancel()

    assert await remaining is not None
