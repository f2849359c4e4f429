import csv

import pytest

from directory.importing.rows import COLUMNS

VALID_ROW = {
    **dict.fromkeys(COLUMNS, ""),
    "key": "test-shelter",
    "name": "Test Shelter",
    "resource_type": "emergency_shelter",
    "categories": "housing",
    "county": "Wake",
    "phone": "919-555-0100",
    "veteran_focused": "false",
    "verified_at": "2025-03-04",
    "source": "hrsa",
}


@pytest.fixture
def write_csv(db, tmp_path):
    """Return a function that writes one row for each dict of overrides to VALID_ROW."""

    def write(*overrides, encoding="utf-8", delimiter=",", preamble=""):
        path = tmp_path / "resources.csv"
        with path.open("w", encoding=encoding, newline="") as file:
            file.write(preamble)
            writer = csv.DictWriter(file, COLUMNS, delimiter=delimiter)
            writer.writeheader()
            writer.writerows({**VALID_ROW, **override} for override in overrides)
        return path

    return write


@pytest.fixture
def get_names(client):
    return lambda **parameters: [
        item["name"] for item in client.get("/resources", parameters).json()
    ]
