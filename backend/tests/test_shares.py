import re

import pytest
from fastapi.testclient import TestClient

from chalkpoint.app import create_app
from tests.conftest import ClientFactory, create_settings
from tests.support.databases import create_temporary_database
from tests.support.payloads import create_play, create_share, publish_share


def test_share_is_returned_as_it_was_posted(client: TestClient) -> None:
    share = create_share(create_play(title='Inside-out "🎾" \\ 正手'), share_name='Ana "A" Ñ')

    share_id = publish_share(client, share)

    assert client.get(f"/shares/{share_id}").json() == share


def test_share_id_has_ten_alphanumeric_characters(client: TestClient) -> None:
    assert re.fullmatch(r"[A-Za-z0-9]{10}", publish_share(client))


def test_posting_the_same_play_twice_creates_two_shares(client: TestClient) -> None:
    assert publish_share(client) != publish_share(client)


def test_id_collision_keeps_the_existing_share(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    share_ids = iter(["A" * 10, "A" * 10, "B" * 10])
    monkeypatch.setattr("chalkpoint.share_store.generate_share_id", lambda: next(share_ids))
    publish_share(client, create_share(create_play(title="First")))

    assert publish_share(client, create_share(create_play(title="Second"))) == "B" * 10
    assert client.get(f"/shares/{'A' * 10}").json()["playJson"]["title"] == "First"


def test_share_is_readable_from_another_worker(create_client: ClientFactory) -> None:
    share_id = publish_share(create_client())

    assert create_client().get(f"/shares/{share_id}").status_code == 200


def test_absent_optional_field_is_returned_as_null(client: TestClient) -> None:
    play = create_play()
    del play["pendingFeed"]

    share_id = publish_share(client, create_share(play))

    assert client.get(f"/shares/{share_id}").json()["playJson"]["pendingFeed"] is None


def test_unknown_field_is_not_stored(client: TestClient) -> None:
    share_id = publish_share(client, create_share(create_play(owner="someone")))

    assert client.get(f"/shares/{share_id}").json()["playJson"] == create_play()


@pytest.mark.parametrize(("posted", "expected"), [("  Ana ", "Ana"), ("  ", None)])
def test_share_name_is_trimmed(client: TestClient, posted: str, expected: str | None) -> None:
    share_id = publish_share(client, create_share(share_name=posted))

    assert client.get(f"/shares/{share_id}").json()["shareName"] == expected


def test_share_is_cacheable_for_a_day(client: TestClient) -> None:
    response = client.get(f"/shares/{publish_share(client)}")

    assert response.headers["Cache-Control"] == "public, max-age=86400"


@pytest.mark.parametrize("share_id", ["AAAAAAAAAA", "short", "a%00", "AAAAAAAAAA%0A", "é" * 10])
def test_unknown_share_id_gives_an_uncached_404(client: TestClient, share_id: str) -> None:
    response = client.get(f"/shares/{share_id}")

    assert response.status_code == 404
    assert response.json() == {"detail": "No share has this shareId."}
    assert response.headers["Cache-Control"] == "no-store"


def test_unexpected_error_gives_a_json_500() -> None:
    with create_temporary_database() as unmigrated_url:
        app = create_app(create_settings(database_url=unmigrated_url))
        with TestClient(app, raise_server_exceptions=False) as client:
            response = client.post("/shares", json=create_share())

    assert (response.status_code, response.json()) == (500, {"detail": "Internal server error."})
