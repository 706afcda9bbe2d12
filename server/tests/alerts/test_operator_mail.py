import asyncio

import pytest
from sqlalchemy import update

from dev.mail_server import get_message_text, start_mail_server
from flagside.alerts.settings import AlertSettings
from flagside.alerts.tasks import run_operator_mail
from flagside.beaches.models import Beach
from tests.alerts.support import wait_until
from tests.publishing.publisher import format_time
from tests.tcp_proxy import TcpProxy

OPERATOR_EMAILS = ["duty@flagside.example", "manager@flagside.example"]


@pytest.fixture
def messages():
    return []


@pytest.fixture
async def smtp_proxy(messages):
    async with await start_mail_server(0, messages.append) as server:
        proxy = TcpProxy(*server.sockets[0].getsockname())
        proxy.port = await proxy.start_listening()
        yield proxy
        await proxy.stop_listening()


@pytest.fixture
def settings_overrides(settings_overrides, smtp_proxy):
    return settings_overrides | {
        "operator_emails": OPERATOR_EMAILS,
        "mail_from": "alerts@flagside.example",
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_proxy.port,
        "smtp_security": "none",
    }


@pytest.fixture
def send_mail(settings, clock):
    return lambda: run_operator_mail(settings, clock)


def list_subjects(messages):
    return [message["Subject"] for message in messages]


async def test_closure_is_mailed_to_the_operators_in_local_time(publisher, messages, send_mail):
    await publisher.publish_report(note="<b>Shark</b> 🦈", expiresAt=format_time(hours=2))

    await send_mail()

    [message] = messages
    assert [address.addr_spec for address in message["To"].addresses] == OPERATOR_EMAILS
    assert message["Subject"] == "Beach closed: Bondi Beach"
    assert get_message_text(message).splitlines() == [
        "Beach: Bondi Beach, Sydney NSW",
        "Report: r1 (closure)",
        "Reported: Sat 16 Jan 2027 09:55 AEDT",
        "Expires: Sat 16 Jan 2027 12:00 AEDT",
        "",
        "<b>Shark</b> 🦈",
    ]


async def test_each_change_to_an_alerting_level_is_mailed_once(publisher, messages, send_mail):
    states = [("rip", "info"), ("rip", "major"), ("rip", "major"), ("closure", "major")]
    for revision, (report_type, severity) in enumerate(states, start=1):
        await publisher.publish_report(revision=revision, type=report_type, severity=severity)

    await asyncio.gather(send_mail(), send_mail())
    await send_mail()

    assert list_subjects(messages) == ["Major hazard: Bondi Beach", "Beach closed: Bondi Beach"]


async def test_line_break_in_a_beach_name_adds_no_header(publisher, rows, messages, send_mail):
    await rows.execute(update(Beach).values(name="Bondi\r\nX-Extra: 1"))
    await publisher.publish_report()

    await send_mail()

    assert list_subjects(messages) == ["Beach closed: Bondi X-Extra: 1"]


async def test_closure_extended_after_its_expiry_is_mailed_again(
    publisher, clock, messages, send_mail
):
    await publisher.publish_report(expiresAt=format_time(hours=1))
    await send_mail()
    clock.advance_time(hours=2)
    await publisher.publish_report(revision=2)

    await send_mail()

    assert list_subjects(messages) == ["Beach closed: Bondi Beach"] * 2


@pytest.mark.parametrize("name", ["=?utf-8?q?Open?=", "Baie de l'Été " * 12 + "Beach"])
async def test_subject_holds_the_beach_name_unchanged(publisher, rows, messages, send_mail, name):
    await rows.execute(update(Beach).values(name=name))
    await publisher.publish_report()

    await send_mail()

    assert list_subjects(messages) == [f"Beach closed: {name}"]


async def test_mail_that_cannot_be_built_blocks_no_later_mail(publisher, rows, messages, send_mail):
    await publisher.publish_report(beachId=await rows.add_beach("other", timezone="Unknown/Zone"))
    await publisher.publish_report("r2")

    await send_mail()
    await send_mail()

    assert list_subjects(messages) == ["Beach closed: Bondi Beach"]


async def test_failed_mail_is_retried_after_a_delay(
    publisher, smtp_proxy, clock, messages, send_mail
):
    await publisher.publish_report()
    smtp_proxy.set_state("down")
    await send_mail()
    smtp_proxy.set_state("up")
    await send_mail()
    assert messages == []

    clock.advance_time(seconds=30)
    await send_mail()

    assert list_subjects(messages) == ["Beach closed: Bondi Beach"]


async def test_frozen_smtp_server_blocks_no_write_alert_or_second_task(
    publisher, follower, smtp_proxy, send_mail, flush_events
):
    async def has_smtp_connection():
        return bool(smtp_proxy.writers)

    await publisher.publish_report(type="shark")
    smtp_proxy.set_state("frozen")
    blocked_task = asyncio.create_task(send_mail())
    await wait_until(has_smtp_connection)

    await publisher.publish_report(type="closure", revision=2)
    await send_mail()
    await flush_events()

    assert "alert r1:closure:2" in await follower.receive_events()
    assert not blocked_task.done()
    smtp_proxy.set_state("down")
    await blocked_task


async def test_report_without_operators_is_not_mailed_later(
    publisher, settings, clock, messages, send_mail
):
    await publisher.publish_report()
    await run_operator_mail(settings.model_copy(update={"operator_emails": []}), clock)

    await send_mail()

    assert messages == []


def test_operator_addresses_are_comma_separated(monkeypatch):
    monkeypatch.setenv("OPERATOR_EMAILS", ", ".join(OPERATOR_EMAILS))

    settings = AlertSettings(smtp_host="127.0.0.1", mail_from="alerts@flagside.example")

    assert settings.operator_emails == OPERATOR_EMAILS


def test_operator_addresses_require_an_smtp_host():
    with pytest.raises(ValueError, match="SMTP_HOST"):
        AlertSettings(operator_emails=OPERATOR_EMAILS, smtp_host=None)
