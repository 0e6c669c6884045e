import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool, func, select

from chalkpoint.database import create_engine, open_connection
from chalkpoint.models import Base
from chalkpoint.settings import Settings

# An arbitrary key. Instances that start together take this lock and migrate one at a time.
MIGRATION_LOCK_KEY = 0x43484C4B


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        context.run_migrations()


async def connect_and_migrate(settings: Settings) -> None:
    connection = await open_connection(create_engine(settings, poolclass=NullPool))
    try:
        await connection.run_sync(run_migrations)
    finally:
        await connection.close()


asyncio.run(connect_and_migrate(context.config.attributes.get("settings") or Settings()))
