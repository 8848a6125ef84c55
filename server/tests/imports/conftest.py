import pytest


@pytest.fixture
def import_content(run_command, tmp_path):
    async def import_file_content(kind, content, *options):
        path = tmp_path / "input.csv"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return await run_command("import", kind, str(path), *options)

    return import_file_content
