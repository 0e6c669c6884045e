"""Finds a page's hashed files in the manifests that `npm run build:web` writes."""

from functools import lru_cache
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, TypeAdapter

PageName = Literal["player", "board", "message"]

# The manifest file and the key in it, which is the entry point's path under web/.
ENTRY_POINTS: dict[PageName, tuple[str, str]] = {
    "player": ("player.manifest.json", "player/main.ts"),
    "message": ("player.manifest.json", "player/main.ts"),
    "board": ("board.manifest.json", "board/main.tsx"),
}


class WebAssetsMissingError(Exception):
    """The web build has not run."""


class ManifestEntry(BaseModel):
    """Paths are relative to the site's root."""

    file: str
    css: list[str] = []


@lru_cache(maxsize=8)
def _read_manifest(path: Path, _modified_ns: int) -> dict[str, ManifestEntry]:
    return TypeAdapter(dict[str, ManifestEntry]).validate_json(path.read_bytes())


def get_page_assets(build_directory: Path, page_name: PageName) -> ManifestEntry:
    manifest_name, key = ENTRY_POINTS[page_name]
    path = build_directory / manifest_name
    try:
        # The modification time is part of the cache key, so a rebuild needs no restart.
        return _read_manifest(path, path.stat().st_mtime_ns)[key]
    except FileNotFoundError as error:
        raise WebAssetsMissingError(f"{path} does not exist") from error
