import json
from collections.abc import Callable, Iterator
from contextlib import ExitStack
from pathlib import Path
from typing import Any

import hypothesis
import pytest
from fastapi.testclient import TestClient

from chalkpoint.app import create_app
from chalkpoint.migration import migrate_database
from chalkpoint.settings import Settings
from tests.support.databases import create_temporary_database, run_sql

hypothesis.settings.register_profile(
    "deterministic", derandomize=True, deadline=None, database=None
)
hypothesis.settings.load_profile("deterministic")

ClientFactory = Callable[..., TestClient]


def create_settings(**overrides: Any) -> Settings:
    """Return the default settings with `overrides`, whatever the environment and .env hold."""
    defaults = {name: field.default for name, field in Settings.model_fields.items()}
    return Settings(**(defaults | overrides))


@pytest.fixture(scope="session")
def migrated_database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        migrate_database(create_settings(database_url=url))
        yield url


@pytest.fixture
def database_url(migrated_database_url: str) -> str:
    """The URL of a temporary database whose tables are empty."""
    run_sql(migrated_database_url, "TRUNCATE shared_plays, usage_events")
    return migrated_database_url


@pytest.fixture
def web_build_directory(tmp_path: Path) -> Path:
    """A directory with the layout of `npm run build:web`'s output."""
    (tmp_path / "assets").mkdir()
    for page_name, key in [("player", "player/main.ts"), ("board", "board/main.tsx")]:
        script, stylesheet = f"assets/{page_name}-a1b2.js", f"assets/{page_name}-c3d4.css"
        (tmp_path / script).write_text("export {};\n" * 200)
        manifest = {key: {"file": script, "css": [stylesheet]}}
        (tmp_path / f"{page_name}.manifest.json").write_text(json.dumps(manifest))
    return tmp_path


@pytest.fixture
def create_client(database_url: str, web_build_directory: Path) -> Iterator[ClientFactory]:
    """Starts an app with the given settings; requests come from `client_host`."""
    defaults = {"database_url": database_url, "web_build_directory": web_build_directory}
    with ExitStack() as stack:

        def start_app(client_host: str = "192.0.2.1", **overrides: Any) -> TestClient:
            app = create_app(create_settings(**(defaults | overrides)))
            return stack.enter_context(TestClient(app, client=(client_host, 50000)))

        yield start_app


@pytest.fixture
def client(create_client: ClientFactory) -> TestClient:
    return create_client(shares_per_minute=10_000)
