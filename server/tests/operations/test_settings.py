import pytest

from sitewarden.main import create_app


def test_missing_setting_stops_start_up_with_its_name(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        create_app()


def test_short_secret_key_is_rejected_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32") as error:
        create_app()

    assert "short-secret" not in str(error.value)
