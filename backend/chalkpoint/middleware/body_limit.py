from fastapi import HTTPException, status
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 128 * 1024


class BodyLimitMiddleware:
    """Stops reading a request body at `MAX_BODY_BYTES`.

    Starlette's RequestBodyLimitMiddleware responds in plain text; this API's errors are JSON.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_BYTES:
                raise HTTPException(
                    status.HTTP_413_CONTENT_TOO_LARGE,
                    f"The request body exceeds {MAX_BODY_BYTES} bytes.",
                )
            return message

        await self.app(scope, receive_within_limit, send)
