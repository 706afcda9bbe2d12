import pytest

from flagside.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://flagside:password@127.0.0.1/flagside")
    monkeypatch.setenv("REDIS_URL", "redis://:password@127.0.0.1")


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)
    return exit_info.value.code


def test_missing_setting_names_only_itself(monkeypatch):
    monkeypatch.delenv("REDIS_URL")
    assert get_exit_message() == "REDIS_URL: is not set"


def test_empty_setting_counts_as_missing(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "")
    assert get_exit_message() == "DATABASE_URL: is not set"


def test_invalid_setting_is_named_without_its_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://flagside:password@127.0.0.1/flagside")
    message = get_exit_message()
    assert message.startswith("DATABASE_URL: ")
    assert "password" not in message


def test_representation_hides_passwords():
    assert ":password@" not in repr(load_settings(Settings))
