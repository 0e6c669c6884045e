"""The files with which iOS and Android verify that the app may open this host's links.

Each lists no app until its signing identity is configured.
"""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from chalkpoint.dependencies import SettingsDependency

CACHE_HEADERS = {"Cache-Control": "public, max-age=3600"}

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(settings: SettingsDependency) -> JSONResponse:
    app = {
        "appIDs": [f"{settings.ios_team_id}.{settings.ios_bundle_id}"],
        "components": [{"/": "/p/*"}],
    }
    details = [app] if settings.ios_team_id else []
    return JSONResponse({"applinks": {"details": details}}, headers=CACHE_HEADERS)


@router.get("/assetlinks.json")
async def get_android_asset_links(settings: SettingsDependency) -> JSONResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package_name,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    statements = [statement] if settings.android_certificate_fingerprints else []
    return JSONResponse(statements, headers=CACHE_HEADERS)
