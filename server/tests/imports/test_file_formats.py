from datetime import datetime

import pytest
from openpyxl import Workbook
from sqlalchemy import select

from dev.paths import SERVER_DIRECTORY
from sitewarden.devices.models import Device
from sitewarden.sites.models import Site
from sitewarden.timesheets.models import TimesheetEntry

DEVICE_CSV = "Asset Tag;Name;Type\r\n007;Rüttler;Compactor\r\n"
CYRILLIC_CSV = "Tag;Name;Type\n1;Перфоратор;Инструмент".encode("cp1251")
DEVICE_HEADERS = ["Asset Tag", "Name", "Type"]


async def list_devices(session):
    return (await session.execute(select(Device.asset_tag, Device.name))).all()


def save_workbook(directory, **rows_by_sheet):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    workbook.save(directory / "input.xlsx")
    return str(directory / "input.xlsx")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(DEVICE_CSV.encode("utf-8-sig"), id="bom"),
        pytest.param(DEVICE_CSV.encode("cp1252"), id="windows-1252"),
        pytest.param(DEVICE_CSV.replace(";", "\t").encode("utf-16"), id="utf-16-tabs"),
        pytest.param(DEVICE_CSV.replace("\r\n", "\r"), id="carriage-returns"),
        pytest.param(DEVICE_CSV.replace("\r\n", "\n\n;;\n"), id="empty-rows"),
        pytest.param(f"Plant list, by name, 2026\n\n{DEVICE_CSV}", id="title"),
        pytest.param(f"sep=;\n{DEVICE_CSV}", id="separator-hint"),
        pytest.param('CATEGORY, asset_tag, "Name:"\nCompactor, 007 , "Rüttler"', id="headers"),
    ],
)
async def test_saved_forms_of_a_file_give_the_same_device(session, import_content, content):
    await import_content("devices", content)

    assert await list_devices(session) == [("007", "Rüttler")]


async def test_utf_8_is_never_read_as_a_code_page(session, run_command):
    await run_command("import", "sites", str(SERVER_DIRECTORY / "examples/sites.csv"))

    assert "Töölö Depot" in list(await session.scalars(select(Site.name)))


async def test_encoding_option_selects_the_code_page(session, import_content):
    await import_content("devices", CYRILLIC_CSV, "--encoding", "cp1251")

    assert await list_devices(session) == [("1", "Перфоратор")]


async def test_coordinates_accept_decimal_commas(session, import_content):
    await import_content("sites", "ID;Name;Lat;Lng;Time zone\n1;Quay;60,167;-24,95;Europe/Oslo")

    assert (await session.execute(select(Site.lat, Site.lng))).one() == (60.167, -24.95)


async def test_unknown_columns_are_listed(import_content):
    result = await import_content("devices", "Tag,Name,Type,Price\n1,Drill,Tool,90")

    assert "Ignored columns: Price\n1 created" in result.stdout


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "input.csv is empty"),
        ("Tag,Name\n1,Drill", "Required columns are missing: type"),
        ("Tag,Name,Type,Category\n1,a,b,c", "Columns 'Type' and 'Category' both mean type"),
        ('Tag,Name,Type\n1,"Drill,Tool\n2,Saw,Tool', "not valid CSV from row 2"),
        ("Tag,Name,Type\n1,Drill, large,Tool", "Row 2, column 'Type': More cells follow"),
        ("Tag,Name,Type\n1.2E+11,Drill,Tool", "Row 2, column 'Tag': The spreadsheet turned"),
        (bytes(range(255)), "input.csv is not text"),
        (CYRILLIC_CSV, "Pass --encoding cp1251"),
    ],
)
async def test_unusable_file_names_the_cause(import_content, content, expected_message):
    result = await import_content("devices", content)

    assert result.exit_code == 1
    assert expected_message in result.output


async def test_file_over_50_megabytes_is_refused(import_content):
    result = await import_content("devices", bytes(50 * 1024 * 1024 + 1))

    assert "over 50 MB" in result.output


async def test_workbook_is_read_from_the_sheet_with_the_columns(session, run_command, tmp_path):
    rows = [["Plant list"], [], DEVICE_HEADERS, [12345, "Drill", "Tool"]]
    path = save_workbook(tmp_path, Notes=[["Read me"]], Plant=rows)

    await run_command("import", "devices", path)

    assert await list_devices(session) == [("12345", "Drill")]


async def test_workbook_with_two_matching_sheets_is_refused(run_command, tmp_path):
    path = save_workbook(tmp_path, North=[DEVICE_HEADERS], South=[DEVICE_HEADERS])

    result = await run_command("import", "devices", path)

    assert "Several sheets have the required columns: North, South" in result.output


async def test_workbook_times_are_in_the_site_zone(session, site, worker, run_command, tmp_path):
    clock_times = map(datetime.fromisoformat, ["2026-05-11T17:30", "2026-05-12T00:00"])
    rows = [
        ["ID", "User ID", "Site", "Break", "Start", "End"],
        [1, worker.external_id, site.external_id, 30, *clock_times],
    ]

    await run_command("import", "timesheets", save_workbook(tmp_path, Hours=rows))

    entry = await session.scalar(select(TimesheetEntry))
    assert entry.clock_in.isoformat() == "2026-05-11T14:30:00+00:00"
    assert entry.clock_out.isoformat() == "2026-05-11T21:00:00+00:00"
