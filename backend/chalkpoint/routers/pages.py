import json
import logging

from fastapi import APIRouter, Request, Response, status
from fastapi.responses import RedirectResponse

from chalkpoint.database import DatabaseUnavailableError
from chalkpoint.dependencies import SettingsDependency, ShareStoreDependency
from chalkpoint.page_rendering import render_error_page, render_page

# Link preview crawlers send HEAD before GET.
PAGE_METHODS = ["GET", "HEAD"]

logger = logging.getLogger(__name__)
router = APIRouter(include_in_schema=False)


@router.api_route("/p/{share_id}", methods=PAGE_METHODS)
async def get_player_page(
    share_id: str, request: Request, store: ShareStoreDependency, settings: SettingsDependency
) -> Response:
    try:
        share = await store.find_share(share_id)
    except DatabaseUnavailableError as error:
        logger.warning("The database is unavailable: %s", error)
        return render_error_page(request, status.HTTP_503_SERVICE_UNAVAILABLE)
    if share is None:
        return render_error_page(request, status.HTTP_404_NOT_FOUND)
    return render_page(
        request,
        "player",
        share=json.loads(share.serialize()),
        share_id=share_id,
        url_scheme=settings.url_scheme,
    )


@router.api_route("/board", methods=PAGE_METHODS)
async def get_board_page(request: Request) -> Response:
    return render_page(request, "board")


@router.api_route("/", methods=PAGE_METHODS)
async def redirect_to_board() -> RedirectResponse:
    return RedirectResponse("/board")
