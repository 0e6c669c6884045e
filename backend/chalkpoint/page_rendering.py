import hashlib

from fastapi import Request, Response, status
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from chalkpoint.content_security import BOARD_POLICY, PAGE_POLICY
from chalkpoint.dependencies import get_resources
from chalkpoint.web_assets import PageName, get_page_assets

templates = Environment(
    loader=PackageLoader("chalkpoint"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def _render_html(request: Request, page_name: PageName, context: dict[str, object]) -> str:
    assets = get_page_assets(get_resources(request).settings.web_build_directory, page_name)
    return templates.get_template(f"{page_name}.html").render(
        context, assets=assets, url_for=request.url_for
    )


def render_page(request: Request, page_name: PageName, **context: object) -> Response:
    """Render a page that caches may store but must revalidate, since asset names change."""
    html = _render_html(request, page_name, context)
    entity_tag = f'"{hashlib.blake2s(html.encode(), digest_size=12).hexdigest()}"'
    headers = {
        "Cache-Control": "no-cache",
        "Content-Security-Policy": BOARD_POLICY if page_name == "board" else PAGE_POLICY,
        # Weak, because the gzip and identity encodings share it.
        "ETag": f"W/{entity_tag}",
    }
    if entity_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return HTMLResponse(html, headers=headers)


def render_error_page(request: Request, status_code: int) -> Response:
    html = _render_html(request, "message", {"status_code": status_code})
    return HTMLResponse(html, status_code, headers={"Content-Security-Policy": PAGE_POLICY})
