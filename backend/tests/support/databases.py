import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import NullPool, make_url, text

from chalkpoint.database import create_engine
from chalkpoint.settings import Settings


def run_sql(
    database_url: str, sql: str, parameters: dict[str, object] | None = None
) -> list[tuple[Any, ...]]:
    async def execute_statement() -> list[tuple[Any, ...]]:
        settings = Settings(database_url=database_url)
        engine = create_engine(settings, poolclass=NullPool, isolation_level="AUTOCOMMIT")
        async with engine.connect() as connection:
            result = await connection.execute(text(sql), parameters)
            return [tuple(row) for row in result] if result.returns_rows else []

    return asyncio.run(execute_statement())


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database on the server at DATABASE_URL, then drop that database."""
    server_url = str(Settings().database_url)
    name = f"chalkpoint_test_{secrets.token_hex(6)}"
    run_sql(server_url, f"CREATE DATABASE {name}")
    try:
        yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
    finally:
        run_sql(server_url, f"DROP DATABASE {name} WITH (FORCE)")
