"""Reads a CSV file as Excel, Google Sheets or a text editor saves it."""

import csv
import io
import re
from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from pathlib import Path

DELIMITERS = ",;\t"


class InvalidFileError(Exception):
    def __init__(self, *messages: str) -> None:
        super().__init__("\n".join(messages))
        self.messages = messages


@dataclass(frozen=True)
class Row:
    # Counted from 1, as a spreadsheet numbers its rows.
    number: int
    cells: dict[str, str]


def _normalize_column_name(cell: str) -> str:
    return re.sub(r"[\s-]+", "_", cell.strip().lower())


def _read_text(path: Path, encoding: str) -> str:
    try:
        return path.read_bytes().decode(encoding)
    except UnicodeError as error:
        raise InvalidFileError(
            f'{path.name} is not {encoding} text. Save it as "CSV UTF-8", or pass its encoding, '
            "such as --encoding cp1252 or --encoding utf-16."
        ) from error
    except (OSError, LookupError) as error:
        raise InvalidFileError(f"Cannot read {path}: {error}") from error


def _find_header(text: str, key_column: str) -> tuple[str, int]:
    """Return the delimiter and the index of the first record that names `key_column`."""
    for delimiter in DELIMITERS:
        for index, record in enumerate(csv.reader(io.StringIO(text, None), delimiter=delimiter)):
            if key_column in map(_normalize_column_name, record):
                return delimiter, index
    raise InvalidFileError(f'No header row with a "{key_column}" column was found.')


def _validate_header(header: list[str], row_number: int, columns: Collection[str]) -> None:
    counts = Counter(header)
    errors = [
        f'Row {row_number}: the header must have one "{column}" column, found {counts[column]}.'
        for column in columns
        if counts[column] != 1
    ]
    if errors:
        raise InvalidFileError(*errors)


def read_rows(*, path: Path, columns: list[str], encoding: str) -> list[Row]:
    """Return the non-empty rows below the header, which is located by `columns[0]`."""
    text = _read_text(path, encoding)
    records: list[list[str]] = []
    try:
        delimiter, header_index = _find_header(text, columns[0])
        for record in csv.reader(io.StringIO(text, None), delimiter=delimiter, strict=True):
            records.append([" ".join(cell.split()) for cell in record])
    except csv.Error as error:
        raise InvalidFileError(f"Row {len(records) + 1}: invalid CSV: {error}.") from error

    header = [_normalize_column_name(cell) for cell in records[header_index]]
    _validate_header(header, header_index + 1, columns)
    rows = []
    for number, record in enumerate(records[header_index + 1 :], start=header_index + 2):
        if not any(record):
            continue
        cells = dict(zip(header, record, strict=False))
        if any(record[len(header) :]) or any(column not in cells for column in columns):
            raise InvalidFileError(
                f"Row {number}: expected {len(header)} cells, found {len(record)}."
            )
        rows.append(Row(number, {column: cells[column] for column in columns}))
    return rows
