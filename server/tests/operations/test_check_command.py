import pytest

from dev.ports import LOOPBACK_HOST, find_free_port


@pytest.fixture
def environment(settings):
    return {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": settings.mail_from,
    }


async def test_check_passes_when_every_service_works(run_command, environment):
    result = await run_command("check", **environment)

    assert (result.exit_code, result.stdout.count("ok ")) == (0, 4)


@pytest.mark.parametrize(
    ("variable", "value", "expected_name"),
    [
        ("DATABASE_URL", "postgresql://{host}:{port}/sitewarden", "Database"),
        ("REDIS_URL", "redis://{host}:{port}", "Redis"),
        ("MEDIA_DIRECTORY", "missing-directory", "Media"),
        ("SMTP_PORT", "{port}", "SMTP"),
    ],
)
async def test_check_names_the_failing_service(
    run_command, environment, variable, value, expected_name
):
    environment[variable] = value.format(host=LOOPBACK_HOST, port=find_free_port())

    result = await run_command("check", **environment)

    failed_names = [line.split()[1] for line in result.stdout.splitlines() if "FAILED" in line]
    assert (result.exit_code, failed_names) == (1, [expected_name])
