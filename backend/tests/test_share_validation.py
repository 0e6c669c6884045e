import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from chalkpoint.middleware.body_limit import MAX_BODY_BYTES
from tests.support.payloads import REPOSITORY_DIRECTORY, Json, create_play, create_share, post_json

# The app's tests run the same files against its own schema.
FIXTURE_DIRECTORY = REPOSITORY_DIRECTORY / "test" / "fixtures" / "plays"
JSON_HEADERS = {"Content-Type": "application/json"}

FieldPath = tuple[str | int, ...]


def list_fixtures(directory_name: str) -> list[Any]:
    paths = sorted((FIXTURE_DIRECTORY / directory_name).glob("*.json"))
    return [pytest.param(path, id=path.stem) for path in paths]


def list_field_paths(value: object, prefix: FieldPath = ()) -> Iterator[FieldPath]:
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield (*prefix, key)
            yield from list_field_paths(child, (*prefix, key))


def create_share_with_field(field_path: FieldPath, value: object) -> Json:
    share = create_share()
    parent: Any = share
    for key in field_path[:-1]:
        parent = parent[key]
    parent[field_path[-1]] = value
    return share


@pytest.mark.parametrize("path", list_fixtures("valid"))
def test_valid_fixture_is_accepted(client: TestClient, path: Path) -> None:
    response = post_json(client, "/shares", create_share(json.loads(path.read_bytes())))

    assert response.status_code == 201


@pytest.mark.parametrize("path", list_fixtures("invalid"))
def test_invalid_fixture_is_rejected(client: TestClient, path: Path) -> None:
    response = post_json(client, "/shares", create_share(json.loads(path.read_bytes())))

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("field_path", "value"),
    [
        (("formatVersion",), 2),
        (("shareName",), "n" * 41),
        (("shareName",), "a\x00"),
        (("playJson", "title"), "a\x00"),
        (("playJson", "title"), "a\ud83c"),
        (("playJson", "title"), "🎾" * 61),
        (("playJson", "createdAt"), "2027-02-30T09:00:00Z"),
        (("playJson", "createdAt"), "9999-12-31T23:00:00-05:00"),
        (("playJson", "pieces", 0, "x"), float("nan")),
        (("playJson", "pieces", 0, "x"), float("inf")),
        (("playJson", "pieces", 0, "x"), "0.5"),
        (("playJson", "pieces", 0, "z"), True),
        (("playJson", "pieces", 0, "z"), 10**30),
    ],
    ids=ascii,
)
def test_error_names_the_invalid_field(
    client: TestClient, field_path: FieldPath, value: object
) -> None:
    response = post_json(client, "/shares", create_share_with_field(field_path, value))

    assert response.status_code == 422
    assert [error["loc"][-1] for error in response.json()["detail"]] == [field_path[-1]]


def test_text_limit_counts_code_points(client: TestClient) -> None:
    response = client.post("/shares", json=create_share(create_play(title="🎾" * 60)))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"formatVersion":', id="truncated"),
        pytest.param(b'{"shareName":"\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"formatVersion":' + b"9" * 5000 + b"}", id="5000 digits"),
        pytest.param(b'{"playJson":' + b"[" * 500 + b"]" * 500 + b"}", id="depth 500"),
        pytest.param(b"[" * 50_000 + b"]" * 50_000, id="depth 50000"),
    ],
)
@pytest.mark.parametrize("content_type", ["application/json", "text/plain"])
def test_malformed_body_gives_a_json_client_error(
    client: TestClient, body: bytes, content_type: str
) -> None:
    response = client.post("/shares", content=body, headers={"Content-Type": content_type})

    assert response.status_code in {400, 422}
    assert response.json()["detail"]


def test_error_response_stays_small_for_a_large_invalid_value(client: TestClient) -> None:
    share = create_share_with_field(("playJson", "pieces", 0, "kind"), "k" * 100_000)

    assert len(post_json(client, "/shares", share).content) < 1000


def test_body_at_the_size_limit_is_accepted(client: TestClient) -> None:
    body = json.dumps(create_share()).ljust(MAX_BODY_BYTES)

    assert client.post("/shares", content=body, headers=JSON_HEADERS).status_code == 201


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_above_the_size_limit_gives_413(client: TestClient, is_chunked: bool) -> None:
    body = json.dumps(create_share()).ljust(MAX_BODY_BYTES + 1).encode()

    response = client.post(
        "/shares", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert response.status_code == 413
    assert response.json() == {"detail": "The request body exceeds 131072 bytes."}


any_text = st.text(st.characters() | st.sampled_from("\x00\ud800\udfff<>"), max_size=8)
any_json = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children, max_size=2) | st.dictionaries(any_text, children),
    max_leaves=4,
)


@settings(max_examples=300, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(field_path=st.sampled_from(list(list_field_paths(create_share()))), value=any_json)
def test_any_field_value_is_rejected_or_gives_a_working_link(
    client: TestClient, field_path: FieldPath, value: object
) -> None:
    response = post_json(client, "/shares", create_share_with_field(field_path, value))

    if response.status_code != 422:
        assert client.get(f"/p/{response.json()['shareId']}").status_code == 200
