from pathlib import Path
from typing import Annotated

from pydantic import Field, IPvAnyNetwork, PositiveInt, PostgresDsn, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent

CertificateFingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class Settings(BaseSettings):
    """Each field is read from its upper-case name in the environment or in backend/.env."""

    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: PostgresDsn = PostgresDsn(
        "postgresql://chalkpoint:chalkpoint@127.0.0.1:5432/chalkpoint"
    )
    database_pool_size: PositiveInt = 10
    # Below the app's 10 s request timeout, so that the app receives the 503.
    database_timeout_seconds: Annotated[float, Field(gt=0)] = 5

    server_host: str = "127.0.0.1"
    server_port: Annotated[int, Field(ge=1, le=65535)] = 8000
    server_workers: PositiveInt = 1
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []

    shares_per_minute: PositiveInt = 30
    events_per_minute: PositiveInt = 120

    web_build_directory: Path = BACKEND_DIRECTORY.parent / "dist" / "web"

    url_scheme: str = "chalkpoint"
    ios_bundle_id: str = "com.chalkpoint"
    ios_team_id: Annotated[str, Field(pattern=r"^[A-Z0-9]{10}$")] | None = None
    android_package_name: str = "com.chalkpoint"
    android_certificate_fingerprints: Annotated[list[CertificateFingerprint], NoDecode] = []

    @field_validator("trusted_proxies", "android_certificate_fingerprints", mode="before")
    @classmethod
    def split_comma_separated(cls, value: object) -> object:
        return value.upper().replace(",", " ").split() if isinstance(value, str) else value
