from datetime import date
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from directory.models import Resource, Source


def run_import(path, *options):
    output = StringIO()
    call_command("import_resources", path, *options, stdout=output)
    return output.getvalue()


def get_import_error(path, *options):
    with pytest.raises(CommandError) as error:
        run_import(path, *options)
    return str(error.value)


def test_second_import_changes_nothing(write_csv):
    path = write_csv({})
    run_import(path)

    assert "0 new, 0 updated, 1 unchanged" in run_import(path)


def test_update_keeps_the_resource_id(write_csv):
    run_import(write_csv({}))
    resource_id = Resource.objects.get().id

    run_import(write_csv({"name": "Renamed"}))

    assert Resource.objects.get(id=resource_id).name == "Renamed"


@pytest.mark.parametrize(
    ("verified_at", "expected_name"),
    [("", "Test Shelter"), ("2025-03-04", "Test Shelter"), ("2025-03-05", "Renamed")],
)
def test_only_newer_updates_only_from_a_later_date(write_csv, verified_at, expected_name):
    run_import(write_csv({}))

    run_import(write_csv({"name": "Renamed", "verified_at": verified_at}), "--only-newer")

    assert Resource.objects.get().name == expected_name


def test_resource_missing_from_the_file_is_kept(write_csv):
    run_import(write_csv({}))

    run_import(write_csv({"key": "other"}))

    assert Resource.objects.filter(active=True).count() == 2


def test_dry_run_saves_nothing(write_csv):
    run_import(write_csv({}), "--dry-run")

    assert (Resource.objects.count(), Source.objects.count()) == (0, 0)


def test_dry_run_lists_each_change(write_csv):
    run_import(write_csv({}))

    output = run_import(write_csv({"phone": "919-555-0199"}), "--dry-run")

    assert "update test-shelter: phone '919-555-0100' -> '919-555-0199'" in output


def test_one_invalid_row_imports_nothing(write_csv):
    get_import_error(write_csv({}, {"key": "other", "county": "York"}))

    assert Resource.objects.count() == 0


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("key", "has spaces"),
        ("name", ""),
        ("name", "x" * 201),
        ("name", "null\0byte"),
        ("name", "\x1b[32mgreen"),
        ("resource_type", "castle"),
        ("categories", ""),
        ("categories", "housing|food"),
        ("county", "York"),
        ("county", ""),
        ("service_counties", "Wake|York"),
        ("zip", "2760"),
        ("lat", "north"),
        ("lat", "nan"),
        ("lng", "78.6"),
        ("phone", "555-0100"),
        ("phone", "9.19556E+09"),
        ("phone", "919-555-0100 or 919-555-0101"),
        ("phone", ""),
        ("website", "javascript:alert(1)"),
        ("website", "ftp://example.com"),
        ("veteran_focused", "maybe"),
        ("verified_at", "31/01/2024"),
        ("verified_at", "1/2/24"),
        ("verified_at", "2999-01-01"),
        ("source", "unknown"),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(write_csv, column, value):
    message = get_import_error(write_csv({"key": "first"}, {column: value}))

    assert f"Row 3, column {column}, value {value!r}" in message


def test_every_invalid_row_is_reported(write_csv):
    message = get_import_error(write_csv({"zip": "1"}, {"key": "other", "phone": "2"}))

    assert "Errors: 2." in message


def test_duplicate_key_names_both_rows(write_csv):
    message = get_import_error(write_csv({}, {}))

    assert "Row 3, column key, value 'test-shelter': Row 2 has the same key." in message


def test_missing_column_is_named(write_csv):
    path = write_csv({})
    path.write_text(path.read_text().replace("phone", "telephone"))

    assert 'one "phone" column, found 0' in get_import_error(path)


def test_unquoted_comma_is_rejected(write_csv):
    path = write_csv({})
    path.write_text(path.read_text().replace("Test Shelter", "Test Shelter, Inc."))

    assert "Row 2: expected 18 cells, found 19." in get_import_error(path)


@pytest.mark.parametrize(
    "file_format",
    [{"encoding": "utf-8-sig"}, {"delimiter": ";"}, {"delimiter": "\t"}, {"preamble": "Title\n\n"}],
)
def test_spreadsheet_file_formats_are_read(write_csv, file_format):
    run_import(write_csv({"name": "Café, Inc."}, **file_format))

    assert Resource.objects.get().name == "Café, Inc."


@pytest.mark.parametrize(
    ("column", "text", "expected"),
    [
        ("veteran_focused", "TRUE", True),
        ("verified_at", "3/4/2025", date(2025, 3, 4)),
        ("phone", "(919) 555-0100", "919-555-0100"),
        ("phone", "9195550100 x212", "919-555-0100 ext. 212"),
        ("county", "mcdowell County", "McDowell"),
        ("categories", "Health | health|recovery", ["health", "recovery"]),
    ],
)
def test_spreadsheet_cell_formats_are_read(write_csv, column, text, expected):
    run_import(write_csv({column: text}))

    assert getattr(Resource.objects.get(), column) == expected


def test_coordinates_with_a_decimal_comma_and_a_minus_sign_are_read(write_csv):
    run_import(write_csv({"lat": "35,78", "lng": "\N{MINUS SIGN}78,64"}, delimiter=";"))

    assert Resource.objects.values_list("lat", "lng").get() == (35.78, -78.64)


def test_legacy_encoding_error_names_the_option(write_csv):
    path = write_csv({"name": "Café"}, encoding="cp1252")

    assert "--encoding cp1252" in get_import_error(path)


def test_encoding_option_reads_a_legacy_file(write_csv):
    run_import(write_csv({"name": "Café"}, encoding="cp1252"), "--encoding", "cp1252")

    assert Resource.objects.get().name == "Café"


@pytest.mark.parametrize(
    ("row_date", "expected_phone", "expected_is_staff_verified"),
    [
        ("", "919-555-0111", True),
        ("2025-05-31", "919-555-0111", True),
        ("2025-06-01", "919-555-0111", True),
        ("2025-06-02", "919-555-0100", False),
    ],
)
def test_only_newer_data_overwrites_a_staff_check(
    write_csv, row_date, expected_phone, expected_is_staff_verified
):
    run_import(write_csv({}))
    check_date = date(2025, 6, 1)
    Resource.objects.update(
        phone="919-555-0111",
        verified_at=check_date,
        staff_updated_on=check_date,
        is_staff_verified=True,
    )

    run_import(write_csv({"verified_at": row_date}))

    resource = Resource.objects.get()
    assert (resource.phone, resource.is_staff_verified) == (
        expected_phone,
        expected_is_staff_verified,
    )


def test_import_does_not_reactivate_a_resource(write_csv):
    run_import(write_csv({}))
    Resource.objects.update(active=False)

    run_import(write_csv({"verified_at": "2026-01-01"}))

    assert Resource.objects.get().active is False
