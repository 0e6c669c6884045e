import argparse
import asyncio
import json
import sys
from collections.abc import Sequence
from urllib.parse import urlsplit

import uvicorn
from pydantic import ValidationError

from chalkpoint.app import create_app
from chalkpoint.database import Database, DatabaseUnavailableError
from chalkpoint.migration import migrate_database
from chalkpoint.settings import Settings
from chalkpoint.share_store import ShareStore


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m chalkpoint")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("start", help="migrate, then serve")
    commands.add_parser("migrate", help="apply pending database migrations")
    commands.add_parser("serve", help="serve HTTP on SERVER_HOST and SERVER_PORT")
    commands.add_parser("openapi", help="print the OpenAPI document")
    delete_parser = commands.add_parser("delete-share", help="delete one share permanently")
    delete_parser.add_argument("share", help="a share id or its link")
    return parser


def serve_app(settings: Settings) -> None:
    uvicorn.run(
        "chalkpoint.app:create_app",
        factory=True,
        host=settings.server_host,
        port=settings.server_port,
        workers=settings.server_workers,
        # The access log and the WebSocket handshake log contain client addresses.
        access_log=False,
        ws="none",
        # The app reads forwarding headers itself, from TRUSTED_PROXIES only.
        proxy_headers=False,
        server_header=False,
    )


async def run_delete_share(settings: Settings, share_id_or_link: str) -> None:
    share_id = urlsplit(share_id_or_link.strip()).path.rstrip("/").rpartition("/")[2]
    database = Database(settings)
    try:
        is_deleted = await ShareStore(database).delete_share(share_id)
    finally:
        await database.close()
    if not is_deleted:
        sys.exit(f"No share has the id {share_id!r}.")
    print(f"Deleted share {share_id}. Caches may serve /shares/{share_id} for up to a day.")


def run_command(arguments: argparse.Namespace, settings: Settings) -> None:
    match arguments.command:
        case "start":
            migrate_database(settings)
            serve_app(settings)
        case "migrate":
            migrate_database(settings)
        case "serve":
            serve_app(settings)
        case "openapi":
            print(json.dumps(create_app(settings).openapi(), indent=2))
        case "delete-share":
            asyncio.run(run_delete_share(settings, arguments.share))


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # The exception's own text contains the values, and DATABASE_URL contains a password.
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit(f"Invalid settings. {'; '.join(problems)}")


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    try:
        run_command(arguments, load_settings())
    except DatabaseUnavailableError as error:
        sys.exit(f"Cannot connect to PostgreSQL at DATABASE_URL: {error}")
