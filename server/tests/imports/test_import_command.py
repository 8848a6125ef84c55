from sqlalchemy import func, select

from dev.paths import SERVER_DIRECTORY
from sitewarden.devices.models import Device
from sitewarden.imports.kinds import ImportKind

DIARY_HEADER = "Site,Date,Weather,Headcount,Work done,Incidents\n"


async def import_examples(run_command):
    return [
        (await run_command("import", kind, str(SERVER_DIRECTORY / f"examples/{kind}.csv"))).stdout
        for kind in ImportKind
    ]


async def count_devices(session):
    return await session.scalar(select(func.count(Device.id)))


async def test_example_files_create_their_rows(run_command):
    outputs = await import_examples(run_command)

    assert outputs == [f"{count} created, 0 updated, 0 unchanged\n" for count in (2, 3, 2, 2, 2, 2)]


async def test_second_run_changes_nothing(run_command):
    await import_examples(run_command)

    outputs = await import_examples(run_command)

    assert outputs == [f"0 created, 0 updated, {count} unchanged\n" for count in (2, 3, 2, 2, 2, 2)]


async def test_counts_distinguish_created_updated_and_unchanged(import_content):
    await import_content("devices", "Tag,Name,Type\n1,Drill,Tool\n2,Saw,Tool")

    result = await import_content("devices", "Tag,Name,Type\n1,Drill,Tool\n2,Axe,Tool\n3,Saw,Tool")

    assert result.stdout == "1 created, 1 updated, 1 unchanged\n"


async def test_empty_optional_cell_keeps_the_stored_value(session, import_content):
    await import_content("devices", "Tag,Name,Type,Serial\n1,Drill,Tool,D-77")

    await import_content("devices", "Tag,Name,Type,Serial\n1,Hammer drill,Tool,")

    assert await session.scalar(select(Device.serial)) == "D-77"


async def test_dry_run_stores_nothing(session, import_content):
    result = await import_content("devices", "Tag,Name,Type\n1,Drill,Tool", "--dry-run")

    assert "1 created" in result.stdout
    assert await count_devices(session) == 0


async def test_error_in_a_later_batch_rolls_back_every_row(session, import_content, monkeypatch):
    monkeypatch.setattr("sitewarden.imports.service.MAX_BATCH_SIZE", 1)

    result = await import_content("devices", "Tag,Name,Type\nDR-1,Drill,Tool\ndr-1,Saw,Tool")

    assert "Row 3, column 'Tag': Duplicate of row 2" in result.output
    assert await count_devices(session) == 0


async def test_every_bad_row_is_reported_by_number_and_column(import_content):
    result = await import_content(
        "users",
        "Staff list\n"
        "ID,E-mail,Name,Role,Trade,Sites\n"
        "1,no-address,Ann,Worker,Welder,\n"
        "\n"
        "2,bo@example.com,,Worker,Welder,\n"
        "3,cy@example.com,Cy,Worker,Welder,S-9\n",
    )

    assert result.output.splitlines()[-4:] == [
        "Row 3, column 'E-mail': Input should be an email address, not 'no-address'",
        "Row 5, column 'Name': The cell is empty",
        "Row 6, column 'Sites': 'S-9' does not exist",
        "Nothing was imported. Rows with errors: 3.",
    ]


async def test_user_file_deactivates_nobody_whom_it_omits(session, worker, import_content):
    content = "ID,Email,Name,Role,Trade\n1,ann@example.com,Ann,worker,Welder"

    result = await import_content("users", content)

    await session.refresh(worker)
    assert (result.exit_code, worker.active) == (0, True)


async def test_ambiguous_date_names_the_cell_and_the_option(site, import_content):
    result = await import_content("diary", f"{DIARY_HEADER}{site.external_id},03/04/26,Dry,4,,")

    assert "Row 2, column 'Date': '03/04/26' is ambiguous; pass --date-order" in result.output


async def test_possible_thousands_separator_is_rejected(site, import_content):
    content = f'{DIARY_HEADER}{site.external_id},2026-04-03,Dry,"1,000",,'

    result = await import_content("diary", content)

    assert "Row 2, column 'Headcount': '1,000' is ambiguous" in result.output
