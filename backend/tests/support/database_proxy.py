import asyncio
import threading
from collections.abc import Coroutine
from contextlib import suppress

from sqlalchemy import make_url


class DatabaseProxy:
    """A loopback TCP proxy to the test database that can simulate an outage."""

    def __init__(self, database_url: str) -> None:
        self._target = make_url(database_url)
        self._port = 0
        self._writers: list[asyncio.StreamWriter] = []
        self._tasks: set[asyncio.Task[None]] = set()
        self._loop = asyncio.new_event_loop()
        self._thread = threading.Thread(target=self._loop.run_forever)
        self._thread.start()
        self.is_dropping_data = False
        self.start()

    @property
    def url(self) -> str:
        url = self._target.set(host="127.0.0.1", port=self._port)
        return url.render_as_string(hide_password=False)

    def start(self) -> None:
        """Accept connections, on the same port as before a `stop`."""
        self._run_in_loop(self._start_server())

    def stop(self) -> None:
        """Close every connection and refuse new ones."""
        self._run_in_loop(self._stop_server())

    def close(self) -> None:
        self.stop()
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()

    def _run_in_loop(self, coroutine: Coroutine[None, None, None]) -> None:
        asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def _start_server(self) -> None:
        self._server = await asyncio.start_server(self._accept, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    async def _stop_server(self) -> None:
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()
        await asyncio.gather(*self._tasks)

    async def _accept(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        target_reader, target_writer = await asyncio.open_connection(
            self._target.host, self._target.port or 5432
        )
        self._writers += [writer, target_writer]
        self._tasks.add(asyncio.create_task(self._forward_data(reader, target_writer)))
        self._tasks.add(asyncio.create_task(self._forward_data(target_reader, writer)))

    async def _forward_data(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                if not self.is_dropping_data:
                    writer.write(data)
        writer.close()
