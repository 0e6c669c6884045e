import pytest
from fastapi.testclient import TestClient

from chalkpoint.cli import main
from tests.support.database_proxy import DatabaseProxy
from tests.support.payloads import publish_share


@pytest.fixture(autouse=True)
def use_test_database(database_url: str, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("DATABASE_URL", database_url)


@pytest.mark.parametrize("argument", ["{}", " https://chalkpoint.example/p/{}?ref=chat "])
def test_delete_share_deletes_only_that_share(client: TestClient, argument: str) -> None:
    deleted_id, kept_id = publish_share(client), publish_share(client)

    main(["delete-share", argument.format(deleted_id)])

    assert client.get(f"/shares/{deleted_id}").status_code == 404
    assert client.get(f"/shares/{kept_id}").status_code == 200


def test_delete_share_fails_for_an_unknown_id() -> None:
    with pytest.raises(SystemExit, match="No share has the id 'AAAAAAAAAA'"):
        main(["delete-share", "AAAAAAAAAA"])


def test_start_without_a_database_exits_with_one_line(
    database_url: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    proxy = DatabaseProxy(database_url)
    proxy.close()
    monkeypatch.setenv("DATABASE_URL", proxy.url)

    with pytest.raises(SystemExit, match=r"\ACannot connect to PostgreSQL at DATABASE_URL: .+\Z"):
        main(["start"])


def test_invalid_setting_is_named_without_its_value(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("DATABASE_URL", "mysql://user:secret@db.example/app")

    with pytest.raises(SystemExit, match="DATABASE_URL") as exit_info:
        main(["migrate"])

    assert "secret" not in str(exit_info.value)
