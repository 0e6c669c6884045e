import asyncio
from collections.abc import Mapping
from typing import Any

from sqlalchemy import CursorResult, Executable, exc, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from chalkpoint.settings import Settings

# A timeout makes the driver close its connection gracefully, which itself waits for the
# unresponsive server. A second cancellation after this delay abandons the connection.
CLOSE_TIMEOUT_SECONDS = 0.5


class DatabaseUnavailableError(Exception):
    """PostgreSQL refused the connection, closed it, or did not respond within the timeout."""


def create_engine(settings: Settings, **options: object) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as sslmode apply.
    url = make_url(str(settings.database_url)).set(drivername="postgresql")
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": url.render_as_string(hide_password=False),
            "timeout": settings.database_timeout_seconds,
        },
        # Keeps users' plays out of logged exceptions.
        hide_parameters=True,
        **options,
    )


class Database:
    """Executes single statements in autocommit mode: one round trip each."""

    def __init__(self, settings: Settings) -> None:
        self._timeout_seconds = settings.database_timeout_seconds
        self._engine = create_engine(
            settings,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            pool_size=settings.database_pool_size,
            max_overflow=0,
        )

    async def execute(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> CursorResult[*tuple[Any, ...]]:
        """Execute `statement`, which must be safe to execute twice.

        A database restart closes every pooled connection. The first failure makes SQLAlchemy
        discard the whole pool, so one retry recovers without the round trip that
        `pool_pre_ping` adds to every request.
        """
        try:
            async with (
                asyncio.timeout(self._timeout_seconds + CLOSE_TIMEOUT_SECONDS),
                asyncio.timeout(self._timeout_seconds),
            ):
                try:
                    return await self._execute_once(statement, parameters)
                except DatabaseUnavailableError:
                    return await self._execute_once(statement, parameters)
        except TimeoutError as error:
            raise DatabaseUnavailableError(
                f"no response within {self._timeout_seconds:g} s"
            ) from error

    async def close(self) -> None:
        await self._engine.dispose()

    async def _execute_once(
        self, statement: Executable, parameters: Mapping[str, object] | None
    ) -> CursorResult[*tuple[Any, ...]]:
        connection = await open_connection(self._engine)
        try:
            return await connection.execute(statement, parameters)
        except exc.DBAPIError as error:
            if error.connection_invalidated:
                raise DatabaseUnavailableError(str(error.orig)) from error
            raise
        except OSError as error:
            raise DatabaseUnavailableError(str(error)) from error
        finally:
            await connection.close()


async def open_connection(engine: AsyncEngine) -> AsyncConnection:
    try:
        return await engine.connect()
    except exc.DBAPIError as error:
        raise DatabaseUnavailableError(str(error.orig)) from error
    except OSError as error:
        raise DatabaseUnavailableError(str(error) or type(error).__name__) from error
