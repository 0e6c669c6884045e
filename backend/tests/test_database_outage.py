from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest
from fastapi.testclient import TestClient

from tests.conftest import ClientFactory
from tests.support.database_proxy import DatabaseProxy
from tests.support.databases import run_sql
from tests.support.payloads import create_event, create_share, publish_share

TERMINATE_OTHER_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
      AND backend_type = 'client backend'
"""


@pytest.fixture
def proxy(database_url: str) -> Iterator[DatabaseProxy]:
    with closing(DatabaseProxy(database_url)) as database_proxy:
        yield database_proxy


def test_health_is_ok_when_the_database_responds(client: TestClient) -> None:
    assert client.get("/health").json() == {"status": "ok"}


def test_no_request_fails_after_every_pooled_connection_is_terminated(
    client: TestClient, database_url: str
) -> None:
    with ThreadPoolExecutor(8) as executor:
        share_ids = list(executor.map(lambda _: publish_share(client), range(16)))

    run_sql(database_url, TERMINATE_OTHER_CONNECTIONS)

    assert {client.get(f"/shares/{share_id}").status_code for share_id in share_ids} == {200}


def test_api_gives_503_during_an_outage(proxy: DatabaseProxy, create_client: ClientFactory) -> None:
    client = create_client(database_url=proxy.url)
    share_id = publish_share(client)

    proxy.stop()

    responses = [
        client.get(f"/shares/{share_id}"),
        client.post("/shares", json=create_share()),
        client.post("/events", json=create_event()),
        client.get("/health"),
    ]
    assert {(response.status_code, response.json()["detail"]) for response in responses} == {
        (503, "The database is unavailable.")
    }


def test_player_page_offers_a_retry_during_an_outage(
    proxy: DatabaseProxy, create_client: ClientFactory
) -> None:
    client = create_client(database_url=proxy.url)
    proxy.stop()

    response = client.get("/p/AAAAAAAAAA")

    assert response.status_code == 503
    assert "Try again" in response.text


def test_acknowledged_share_is_readable_after_an_outage(
    proxy: DatabaseProxy, create_client: ClientFactory
) -> None:
    client = create_client(database_url=proxy.url)
    share_id = publish_share(client)
    proxy.stop()
    client.get(f"/shares/{share_id}")

    proxy.start()

    assert client.get(f"/shares/{share_id}").json() == create_share()


def test_unresponsive_database_times_out_and_releases_its_connection(
    proxy: DatabaseProxy, create_client: ClientFactory
) -> None:
    client = create_client(database_url=proxy.url, database_timeout_seconds=2, database_pool_size=1)
    share_id = publish_share(client)

    proxy.is_dropping_data = True
    status_during_outage = client.get(f"/shares/{share_id}").status_code
    proxy.is_dropping_data = False
    status_after_outage = client.get(f"/shares/{share_id}").status_code
    # The driver keeps the abandoned socket until its peer closes it.
    proxy.stop()

    assert (status_during_outage, status_after_outage) == (503, 200)
