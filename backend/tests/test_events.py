from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from tests.support.databases import run_sql
from tests.support.payloads import create_event, post_json


def test_event_is_stored_without_an_identifier(client: TestClient, database_url: str) -> None:
    response = client.post("/events", json=create_event(deviceId="abc"))

    assert response.status_code == 204
    [(_row_id, *columns)] = run_sql(database_url, "SELECT * FROM usage_events")
    assert columns == ["app_opened", datetime(2027, 1, 4, 9, tzinfo=UTC), "1.0.0"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "anything_else"),
        ("ts", "2027-01-04T09:00:00"),
        ("ts", "0001-01-01T00:00:00+14:00"),
        ("ts", float("nan")),
        ("ts", "\ud800"),
        ("appVersion", "1.0\x00"),
        ("appVersion", "1" * 33),
    ],
    ids=ascii,
)
def test_error_names_the_invalid_field(client: TestClient, field: str, value: object) -> None:
    response = post_json(client, "/events", create_event(**{field: value}))

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", field]
