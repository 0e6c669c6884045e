from alembic import command
from alembic.config import Config

from chalkpoint.settings import BACKEND_DIRECTORY, Settings


def create_alembic_config(settings: Settings) -> Config:
    return Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def migrate_database(settings: Settings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
