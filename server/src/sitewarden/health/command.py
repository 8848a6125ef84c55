import asyncio

import typer

from sitewarden.config import Settings
from sitewarden.health import checks

CHECKS = {
    "Database (DATABASE_URL)": checks.check_database,
    "Redis (REDIS_URL)": checks.check_redis,
    "Media directory (MEDIA_DIRECTORY)": checks.check_media_directory,
    "SMTP (SMTP_HOST)": checks.check_smtp,
}


def check_installation() -> None:
    """Check the database, Redis, the media directory and SMTP."""
    settings = Settings.load_from_environment()
    has_failure = False
    for name, run_check in CHECKS.items():
        try:
            asyncio.run(run_check(settings))
            print(f"ok      {name}")
        except Exception as error:
            has_failure = True
            reason, _, _ = str(error).partition("\n")
            print(f"FAILED  {name}: {reason}")
    if has_failure:
        raise typer.Exit(1)
