from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
DEV_DATA_DIRECTORY = SERVER_DIRECTORY / ".dev-data"
DEMO_DATA_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "demo-data"
