"""Files that describe the same thing must agree."""

import json

from alembic import command

from chalkpoint.app import create_app
from chalkpoint.migration import create_alembic_config, migrate_database
from chalkpoint.settings import BACKEND_DIRECTORY
from tests.conftest import create_settings
from tests.support.databases import create_temporary_database, run_sql
from tests.support.payloads import REPOSITORY_DIRECTORY


def test_openapi_file_matches_the_server() -> None:
    committed = json.loads((BACKEND_DIRECTORY / "openapi.json").read_bytes())

    assert committed == create_app(create_settings()).openapi(), "Run `npm run generate:api`."


def test_migrations_match_the_models(database_url: str) -> None:
    """`check` raises when autogenerate finds a difference."""
    command.check(create_alembic_config(create_settings(database_url=database_url)))


def test_downgrade_reverts_every_migration() -> None:
    with create_temporary_database() as url:
        settings = create_settings(database_url=url)
        migrate_database(settings)

        command.downgrade(create_alembic_config(settings), "base")

        tables = run_sql(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        assert tables == [("alembic_version",)]


def test_default_url_scheme_matches_the_app() -> None:
    app_config = json.loads((REPOSITORY_DIRECTORY / "app.json").read_bytes())

    assert create_settings().url_scheme == app_config["urlScheme"]
