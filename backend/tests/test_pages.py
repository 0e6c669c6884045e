import json
import shutil
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from tests.conftest import ClientFactory
from tests.support.html import Document
from tests.support.payloads import Json, create_play, create_share, publish_share

MARKUP = '"></script><!--<img src=x>{{7*7}}'


def load_player_page(client: TestClient, share: Json) -> Document:
    return Document(client.get(f"/p/{publish_share(client, share)}").text)


def create_share_with_text(text: str) -> Json:
    play = create_play(title=text, situation=text)
    play["pieces"][2]["label"] = text
    return create_share(play, share_name=text)


@pytest.mark.parametrize("text", ["Serve wide", MARKUP])
def test_player_page_embeds_the_share(client: TestClient, text: str) -> None:
    share = create_share_with_text(text)

    document = load_player_page(client, share)

    assert json.loads(document.find("script", id="share-data").text) == share


def test_markup_in_a_share_stays_text(client: TestClient) -> None:
    plain_page = load_player_page(client, create_share_with_text("Plain"))

    markup_page = load_player_page(client, create_share_with_text(MARKUP))

    assert [item.tag for item in markup_page.elements] == [item.tag for item in plain_page.elements]
    assert markup_page.find("h1").text == MARKUP
    assert markup_page.get_meta_property("og:title") == MARKUP


@pytest.mark.parametrize(
    ("situation", "share_name", "expected"),
    [
        ("", None, "Tennis singles"),
        ("Break point", "Ana", "Break point · Tennis singles · Shared by Ana"),
    ],
)
def test_link_preview_describes_the_play(
    client: TestClient, situation: str, share_name: str | None, expected: str
) -> None:
    document = load_player_page(client, create_share(create_play(situation=situation), share_name))

    assert document.get_meta_property("og:description") == expected


@pytest.mark.parametrize("sport", ["tennis", "padel", "pickleball"])
def test_link_preview_image_is_served(client: TestClient, sport: str) -> None:
    document = load_player_page(client, create_share(create_play(sport=sport, format="doubles")))

    response = client.get(document.get_meta_property("og:image"))

    assert response.headers["Content-Type"] == "image/png"


def test_link_preview_uses_the_scheme_of_a_trusted_proxy(create_client: ClientFactory) -> None:
    client = create_client("10.0.0.5", trusted_proxies="10.0.0.5")
    share_id = publish_share(client)

    page = client.get(f"/p/{share_id}", headers={"X-Forwarded-Proto": "https"})

    assert Document(page.text).get_meta_property("og:url") == f"https://testserver/p/{share_id}"


def test_player_page_links_to_the_board_and_the_app(client: TestClient) -> None:
    share_id = publish_share(client)

    links = Document(client.get(f"/p/{share_id}").text).find_all("a")

    assert {link.text: link.attributes["href"] for link in links} == {
        "Edit a copy": f"/board?from={share_id}",
        "Open in app": f"chalkpoint://p/{share_id}",
    }


def test_unchanged_page_is_revalidated_with_304(client: TestClient) -> None:
    path = f"/p/{publish_share(client)}"
    headers = client.get(path).headers

    assert headers["Cache-Control"] == "no-cache"
    assert client.get(path, headers={"If-None-Match": headers["ETag"]}).status_code == 304


def test_player_page_responds_to_head(client: TestClient) -> None:
    assert client.head(f"/p/{publish_share(client)}").status_code == 200


@pytest.mark.parametrize("share_id", ["AAAAAAAAAA", "a%00", "cut-off"])
def test_unknown_share_id_gives_the_404_page(client: TestClient, share_id: str) -> None:
    response = client.get(f"/p/{share_id}")

    assert response.status_code == 404
    assert Document(response.text).find("h1").text == "This link is no longer available"


@pytest.mark.parametrize("path", ["/board", "/p/AAAAAAAAAA", "/health", "/missing"])
def test_response_forbids_inline_code_framing_and_indexing(client: TestClient, path: str) -> None:
    headers = client.get(path).headers

    assert "default-src 'none'" in headers["Content-Security-Policy"]
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert "unsafe" not in headers["Content-Security-Policy"]
    assert headers["X-Robots-Tag"] == "noindex"


def test_root_redirects_to_the_board(client: TestClient) -> None:
    assert client.get("/").url.path == "/board"


def test_script_is_served_compressed_and_immutable(client: TestClient) -> None:
    script_path = Document(client.get("/board").text).find("script").attributes["src"]

    headers = client.get(script_path or "").headers

    assert headers["Content-Encoding"] == "gzip"
    assert "immutable" in headers["Cache-Control"]


def test_rebuild_takes_effect_without_a_restart(
    client: TestClient, web_build_directory: Path
) -> None:
    client.get("/board")
    manifest_path = web_build_directory / "board.manifest.json"

    manifest_path.write_text(manifest_path.read_text().replace("a1b2", "e5f6"))

    assert "board-e5f6.js" in client.get("/board").text


def test_page_names_the_build_command_before_a_build(
    client: TestClient, web_build_directory: Path
) -> None:
    shutil.rmtree(web_build_directory)

    response = client.get("/board")

    assert response.status_code == 503
    assert "npm run build:web" in response.json()["detail"]


def test_asset_gives_404_before_a_build(client: TestClient, web_build_directory: Path) -> None:
    shutil.rmtree(web_build_directory)

    assert client.get("/assets/board-a1b2.js").status_code == 404
