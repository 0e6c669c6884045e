import time

import pytest
from fastapi.testclient import TestClient

from tests.conftest import ClientFactory
from tests.support.payloads import create_event, create_share, publish_share

PROXY_HOST = "10.0.0.5"


def post_share_from(client: TestClient, forwarded_for: str) -> int:
    headers = {"X-Forwarded-For": forwarded_for}
    return client.post("/shares", json=create_share(), headers=headers).status_code


@pytest.fixture
def proxied_client(create_client: ClientFactory) -> TestClient:
    return create_client(PROXY_HOST, trusted_proxies="10.0.0.0/8", shares_per_minute=1)


def test_share_above_the_limit_gives_429_with_retry_after(create_client: ClientFactory) -> None:
    client = create_client(shares_per_minute=2)
    publish_share(client)
    publish_share(client)

    response = client.post("/shares", json=create_share())

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 30


def test_client_is_admitted_after_retry_after(
    create_client: ClientFactory, monkeypatch: pytest.MonkeyPatch
) -> None:
    client = create_client(shares_per_minute=1)
    publish_share(client)
    delay_seconds = int(client.post("/shares", json=create_share()).headers["Retry-After"])

    retry_time_ns = time.monotonic_ns() + delay_seconds * 10**9
    monkeypatch.setattr(time, "monotonic_ns", lambda: retry_time_ns)

    assert client.post("/shares", json=create_share()).status_code == 201


def test_events_have_their_own_limit(create_client: ClientFactory) -> None:
    client = create_client(shares_per_minute=1, events_per_minute=1)
    client.post("/events", json=create_event())

    assert client.post("/events", json=create_event()).status_code == 429
    assert client.post("/shares", json=create_share()).status_code == 201


def test_reading_is_not_limited(create_client: ClientFactory) -> None:
    client = create_client(shares_per_minute=1)
    share_id = publish_share(client)

    assert {client.get(f"/shares/{share_id}").status_code for _ in range(3)} == {200}


@pytest.mark.parametrize("client_host", ["192.0.2.1", "127.0.0.1"])
def test_forwarded_address_is_ignored_by_default(
    create_client: ClientFactory, client_host: str
) -> None:
    client = create_client(client_host, shares_per_minute=1)
    post_share_from(client, "198.51.100.1")

    assert post_share_from(client, "198.51.100.2") == 429


@pytest.mark.parametrize(
    ("first_address", "second_address"),
    [
        ("198.51.100.1", "198.51.100.2"),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2"),
        ("2001:db8:0:1::1", "2001:db8:0:2::1"),
    ],
)
def test_clients_behind_a_trusted_proxy_have_separate_limits(
    proxied_client: TestClient, first_address: str, second_address: str
) -> None:
    post_share_from(proxied_client, first_address)

    assert post_share_from(proxied_client, second_address) == 201


def test_client_cannot_prepend_another_address(proxied_client: TestClient) -> None:
    post_share_from(proxied_client, "198.51.100.1")

    assert post_share_from(proxied_client, "203.0.113.9, 198.51.100.1") == 429


def test_addresses_of_one_ipv6_network_share_a_limit(proxied_client: TestClient) -> None:
    post_share_from(proxied_client, "2001:db8::1")

    assert post_share_from(proxied_client, "2001:db8::2") == 429
