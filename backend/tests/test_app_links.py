from fastapi.testclient import TestClient

from tests.conftest import ClientFactory

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_claims_live_links(create_client: ClientFactory) -> None:
    response = create_client(ios_team_id="ABCDE12345").get(APPLE_PATH)

    assert response.headers["Content-Type"] == "application/json"
    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.chalkpoint"], "components": [{"/": "/p/*"}]}
    ]


def test_android_file_lists_each_fingerprint(create_client: ClientFactory) -> None:
    fingerprints = [":".join([byte] * 32) for byte in ("AB", "CD")]
    client = create_client(android_certificate_fingerprints=", ".join(fingerprints).lower())

    assert client.get(ANDROID_PATH).json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.chalkpoint",
                "sha256_cert_fingerprints": fingerprints,
            },
        }
    ]


def test_files_list_no_app_without_a_signing_identity(client: TestClient) -> None:
    assert client.get(APPLE_PATH).json() == {"applinks": {"details": []}}
    assert client.get(ANDROID_PATH).json() == []
