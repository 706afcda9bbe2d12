"""A fake SMTP server that prints the mail it receives and delivers none."""

import asyncio
import contextlib
from collections.abc import Callable
from email import message_from_bytes, policy
from email.message import EmailMessage

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session

MessageCallback = Callable[[EmailMessage], None]


class MessageHandler:
    """An aiosmtpd handler that passes each parsed message to `on_message`."""

    def __init__(self, on_message: MessageCallback) -> None:
        self._on_message = on_message

    async def handle_DATA(  # noqa: N802 (aiosmtpd looks the hook up by this name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        content = envelope.original_content or b""
        self._on_message(message_from_bytes(content, policy=policy.default))
        return "250 OK"


async def start_mail_server(port: int, on_message: MessageCallback) -> asyncio.Server:
    """Listen on the loopback interface. A `port` of 0 selects a free port."""
    handler = MessageHandler(on_message)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )


def get_message_text(message: EmailMessage) -> str:
    body = message.get_body(preferencelist=("plain",))
    return "" if body is None else str(body.get_content())


def print_message(message: EmailMessage) -> None:
    typer.echo(f"To: {message['To']}\nSubject: {message['Subject']}\n")
    typer.echo(get_message_text(message))


async def serve_mail(port: int) -> None:
    async with await start_mail_server(port, print_message) as server:
        typer.echo(f"Fake SMTP server listening on 127.0.0.1:{port}")
        await server.serve_forever()


def main(port: int = 1025) -> None:
    """Accept mail on the loopback interface and print it."""
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_mail(port))


if __name__ == "__main__":
    typer.run(main)
