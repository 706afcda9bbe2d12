import asyncio
from contextlib import asynccontextmanager
from urllib.parse import urlsplit


class TcpProxy:
    """Forwards a loopback port to a server. It can act as that server does when down or frozen."""

    def __init__(self, host, port):
        self.target = (host, port)
        self.state = "up"
        self.writers = set()
        self.server = None

    async def start_listening(self):
        self.server = await asyncio.start_server(self.forward_connection, "127.0.0.1", 0)
        return self.server.sockets[0].getsockname()[1]

    def set_state(self, state):
        """Set "up", "down" (closes), "frozen" (drops bytes) or "half-open" (drops the close)."""
        self.state = state
        if state in ("up", "down"):
            for writer in self.writers:
                writer.close()

    async def forward_connection(self, reader, writer):
        target_reader, target_writer = await asyncio.open_connection(*self.target)
        self.writers |= {writer, target_writer}
        await asyncio.gather(
            self.copy_stream(reader, target_writer),
            self.copy_stream(target_reader, writer),
            return_exceptions=True,
        )
        self.writers -= {writer, target_writer}

    async def copy_stream(self, reader, writer):
        try:
            while self.state != "down" and (data := await reader.read(65536)):
                if self.state in ("up", "half-open"):
                    writer.write(data)
        finally:
            if self.state != "half-open":
                writer.close()

    async def stop_listening(self):
        self.set_state("down")
        self.server.close()
        await self.server.wait_closed()


@asynccontextmanager
async def run_proxy(url, default_port):
    parts = urlsplit(url)
    proxy = TcpProxy(parts.hostname, parts.port or default_port)
    credentials, separator, _ = parts.netloc.rpartition("@")
    address = f"{credentials}{separator}127.0.0.1:{await proxy.start_listening()}"
    proxy.url = parts._replace(netloc=address).geturl()
    yield proxy
    await proxy.stop_listening()
