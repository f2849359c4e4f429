"""Converts the text cells of one row to the values of a Resource."""

import re
from collections.abc import Callable, Iterable
from datetime import date
from functools import partial
from typing import Any

from django.core.exceptions import ValidationError

from core.categories import Category
from core.counties import COUNTIES
from directory.models import Resource
from directory.resource_types import RESOURCE_TYPES
from directory.validators import normalize_phone, validate_listing

STATEWIDE = "statewide"
_BOOLEANS = {"true": True, "yes": True, "1": True, "false": False, "no": False, "0": False}
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f]")
_TIME_SUFFIX = r"(?:[ T]0?0:00(?::00)?)?"
_ISO_DATE = re.compile(r"(?P<year>\d{4})[-/](?P<month>\d\d?)[-/](?P<day>\d\d?)" + _TIME_SUFFIX)
US_DATE = re.compile(r"(?P<month>\d\d?)/(?P<day>\d\d?)/(?P<year>\d{4})" + _TIME_SUFFIX)


def _create_choice_parser(choices: Iterable[str], description: str) -> Callable[[str], str]:
    choices_by_lowercase = {choice.lower(): choice for choice in choices}

    def parse_choice(text: str) -> str:
        try:
            return choices_by_lowercase[text.strip().lower().removesuffix(" county")]
        except KeyError:
            raise ValidationError(f"Enter {description}.") from None

    return parse_choice


def _parse_list(parse_item: Callable[[str], str], text: str) -> list[str]:
    return list(dict.fromkeys(parse_item(item) for item in text.split("|") if item.strip()))


def _parse_boolean(text: str) -> bool:
    try:
        return _BOOLEANS[text.lower()]
    except KeyError:
        raise ValidationError("Enter true or false.") from None


def _parse_coordinate(text: str) -> float | None:
    try:
        return float(text.replace(",", ".").replace("\N{MINUS SIGN}", "-")) if text else None
    except ValueError:
        raise ValidationError("Enter decimal degrees, such as 35.7796.") from None


def _parse_date(text: str) -> date | None:
    if not text:
        return None
    error = ValidationError("Enter a date as YYYY-MM-DD or month/day/year with a 4-digit year.")
    match = _ISO_DATE.fullmatch(text) or US_DATE.fullmatch(text)
    if match is None:
        raise error
    try:
        return date(int(match["year"]), int(match["month"]), int(match["day"]))
    except ValueError:
        raise error from None


def _parse_text(column: str, text: str) -> str:
    """Apply the model field's own rules: required, maximum length, slug or URL format."""
    field: Any = Resource._meta.get_field(column)
    if _CONTROL_CHARACTER.search(text):
        raise ValidationError("Remove the control characters.")
    if text or not field.blank:
        field.clean(text, None)
    return text


_PARSERS: dict[str, Callable[[str], Any]] = {
    "key": partial(_parse_text, "key"),
    "name": partial(_parse_text, "name"),
    "resource_type": _create_choice_parser(RESOURCE_TYPES, "a type from resource_types.yaml"),
    "categories": partial(
        _parse_list,
        _create_choice_parser(Category.values, f"any of {'|'.join(Category.values)}"),
    ),
    "county": _create_choice_parser(["", *COUNTIES], "a North Carolina county"),
    "service_counties": partial(
        _parse_list,
        _create_choice_parser([STATEWIDE, *COUNTIES], f'"{STATEWIDE}" or counties separated by |'),
    ),
    "street": partial(_parse_text, "street"),
    "city": partial(_parse_text, "city"),
    "zip": partial(_parse_text, "zip"),
    "lat": _parse_coordinate,
    "lng": _parse_coordinate,
    "phone": normalize_phone,
    "website": partial(_parse_text, "website"),
    "hours": partial(_parse_text, "hours"),
    "eligibility": partial(_parse_text, "eligibility"),
    "veteran_focused": _parse_boolean,
    "verified_at": _parse_date,
}
COLUMNS = [*_PARSERS, "source"]


def parse_row(*, cells: dict[str, str], source_ids: set[str]) -> dict[str, Any]:
    """Return Resource attributes, or raise a ValidationError that is keyed by column."""
    values: dict[str, Any] = {"source_id": cells["source"].lower() or None}
    errors = {}
    if values["source_id"] not in (None, *source_ids):
        errors["source"] = ["Enter the id of a source, or add the source in the admin first."]
    for column, parse_cell in _PARSERS.items():
        try:
            values[column] = parse_cell(cells[column])
        except ValidationError as error:
            errors[column] = error.messages
    if errors:
        raise ValidationError(errors)

    values["key"] = values["key"].lower()
    values["is_statewide"] = STATEWIDE in values["service_counties"]
    if values["is_statewide"]:
        values["service_counties"] = []
    validate_listing(values)
    return values
