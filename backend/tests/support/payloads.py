import json
from typing import Any

from fastapi.testclient import TestClient
from httpx2 import Response

from chalkpoint.settings import BACKEND_DIRECTORY

REPOSITORY_DIRECTORY = BACKEND_DIRECTORY.parent

Json = dict[str, Any]


def create_play(**overrides: Any) -> Json:
    """Return a valid play that has one record of each shape and every optional field."""
    piece = {"team": "none", "label": "", "x": 0.5, "y": 0.9, "z": 0}
    path = {
        "fromPieceId": "player",
        "order": 0,
        "start": {"x": 0.5, "y": 0.9},
        "control": {"x": 0.4, "y": 0.5},
        "end": {"x": 0.3, "y": 0.1},
        "durationMs": 1000,
        "startMs": 0,
    }
    cue = {"label": "Go wide", "timing": {"order": 0, "fraction": 0.5}, "pathId": "shot"}
    shot = {"shotType": "slice", "isFeed": True, "bounceFraction": 0.7, "reboundEnd": None}
    play = {
        "id": "play",
        "title": "Serve wide",
        "sport": "tennis",
        "format": "singles",
        "situation": "Break point",
        "createdAt": "2027-01-04T09:00:00.000Z",
        "updatedAt": "2027-01-04T09:05:00.000Z",
        "sourceTemplateId": None,
        "shareId": None,
        "deleted": False,
        "pendingFeed": {"pieceId": "player", "x": 0.5, "y": 0.9},
        "pieces": [
            piece | {"id": "player", "kind": "player", "team": "A", "label": "A"},
            piece | {"id": "cone", "kind": "cone"},
            piece | {"id": "cue", "kind": "cue"} | cue,
        ],
        "paths": [
            path | {"id": "shot", "kind": "shot"} | shot,
            path | {"id": "move", "kind": "move"},
        ],
    }
    # The round trip makes the records share no nested object.
    copy: Json = json.loads(json.dumps(play | overrides))
    return copy


def create_share(play: Json | None = None, share_name: str | None = None) -> Json:
    play_json = create_play() if play is None else play
    return {"formatVersion": 1, "playJson": play_json, "shareName": share_name}


def create_event(**overrides: Any) -> Json:
    return {"name": "app_opened", "ts": "2027-01-04T09:00:00Z", "appVersion": "1.0.0"} | overrides


def post_json(client: TestClient, path: str, body: object) -> Response:
    """Post `body`, which unlike the client's `json` argument may hold NaN or lone surrogates."""
    return client.post(path, content=json.dumps(body), headers={"Content-Type": "application/json"})


def publish_share(client: TestClient, share: Json | None = None) -> str:
    response = client.post("/shares", json=share or create_share())
    assert response.status_code == 201
    share_id: str = response.json()["shareId"]
    return share_id
