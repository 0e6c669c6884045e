from pathlib import Path

from fastapi import FastAPI, HTTPException, Response, status
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from chalkpoint.settings import Settings

IMAGE_DIRECTORY = Path(__file__).parent / "static"


class CachedStaticFiles(StaticFiles):
    """Serves `directory`, which may be created after the server starts, with `cache_control`."""

    def __init__(self, directory: Path, cache_control: str) -> None:
        super().__init__(directory=directory, check_dir=False)
        self._directory = directory
        self._cache_control = cache_control

    async def check_config(self) -> None:
        if not self._directory.is_dir():
            raise HTTPException(status.HTTP_404_NOT_FOUND)

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = self._cache_control
        return response


def mount_static_files(app: FastAPI, settings: Settings) -> None:
    # Every file name under /assets contains a hash of the file's content.
    asset_directory = settings.web_build_directory / "assets"
    app.mount("/assets", CachedStaticFiles(asset_directory, "public, max-age=31536000, immutable"))
    app.mount("/static", CachedStaticFiles(IMAGE_DIRECTORY, "public, max-age=86400"), name="static")
