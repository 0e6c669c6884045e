import logging

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from chalkpoint.database import DatabaseUnavailableError
from chalkpoint.web_assets import WebAssetsMissingError

MAX_FIELD_ERROR_COUNT = 20
MAX_MESSAGE_LENGTH = 200

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's own handler echoes the input, which fails for NaN and lone surrogates.
        detail = [
            {"type": item["type"], "loc": item["loc"], "msg": item["msg"][:MAX_MESSAGE_LENGTH]}
            for item in error.errors()[:MAX_FIELD_ERROR_COUNT]
        ]
        return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)

    @app.exception_handler(DatabaseUnavailableError)
    async def handle_database_outage(_: Request, error: DatabaseUnavailableError) -> JSONResponse:
        logger.warning("The database is unavailable: %s", error)
        return JSONResponse(
            {"detail": "The database is unavailable."}, status.HTTP_503_SERVICE_UNAVAILABLE
        )

    @app.exception_handler(WebAssetsMissingError)
    async def handle_missing_web_assets(_: Request, error: WebAssetsMissingError) -> JSONResponse:
        logger.warning("The web pages are not built: %s", error)
        return JSONResponse(
            {"detail": "The web pages are not built. Run `npm run build:web`."},
            status.HTTP_503_SERVICE_UNAVAILABLE,
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, so uvicorn logs its traceback.
        return JSONResponse(
            {"detail": "Internal server error."}, status.HTTP_500_INTERNAL_SERVER_ERROR
        )
