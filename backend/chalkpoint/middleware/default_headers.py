from starlette.types import ASGIApp, Message, Receive, Scope, Send

from chalkpoint.content_security import DEFAULT_POLICY

DEFAULT_HEADERS = {
    b"cache-control": b"no-store",
    b"content-security-policy": DEFAULT_POLICY.encode(),
    # A share's URL is its only secret.
    b"referrer-policy": b"no-referrer",
    b"x-content-type-options": b"nosniff",
    b"x-robots-tag": b"noindex",
}


class DefaultHeadersMiddleware:
    """Adds each of `DEFAULT_HEADERS` that a response does not set itself."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = list((DEFAULT_HEADERS | dict(message["headers"])).items())
            await send(message)

        await self.app(scope, receive, send_with_headers)
