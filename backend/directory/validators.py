"""Rules for a listing's values, shared by the importer and the staff admin."""

import re
from collections.abc import Mapping
from typing import Any

import phonenumbers
from django.core.exceptions import ValidationError
from django.utils import timezone

SHORT_CODES = ("211", "988")
# North Carolina's bounding box, which detects swapped columns and a missing minus sign.
COORDINATE_RANGES = {"lat": (33.7, 36.7), "lng": (-84.4, -75.3)}


def normalize_phone(text: str) -> str:
    """Return `text` as NNN-NNN-NNNN with an optional " ext. N", or as a short code."""
    if text in ("", *SHORT_CODES):
        return text
    error = ValidationError("Enter one 10-digit US phone number, 211 or 988.")
    try:
        number = phonenumbers.parse(text, "US")
    except phonenumbers.NumberParseException:
        raise error from None
    digits = str(number.national_number)
    if number.country_code != 1 or not re.fullmatch(r"[2-9]\d{9}", digits):
        raise error
    extension = f" ext. {number.extension}" if number.extension else ""
    return f"{digits[:3]}-{digits[3:6]}-{digits[6:]}{extension}"


def validate_listing(values: Mapping[str, Any]) -> None:
    """Check the rules that the model's fields do not; the error is keyed by field name."""
    errors = {}
    if not values["categories"]:
        errors["categories"] = "Enter at least one category."
    if not (values["county"] or values["service_counties"] or values["is_statewide"]):
        errors["county"] = "Enter a county or a service area, or nobody can find the listing."
    if not (values["phone"] or values["website"] or values["street"]):
        errors["phone"] = "Enter a phone number, a website or a street."
    if values["zip"] and not re.fullmatch(r"\d{5}(-\d{4})?", values["zip"]):
        errors["zip"] = "Enter a 5-digit ZIP code."
    if values["website"] and not values["website"].lower().startswith(("http://", "https://")):
        errors["website"] = "Enter an address that starts with https:// or http://."
    if values["verified_at"] and values["verified_at"] > timezone.localdate():
        errors["verified_at"] = "Enter a date that is not in the future."
    if values["lat"] is not None or values["lng"] is not None:
        for name, (minimum, maximum) in COORDINATE_RANGES.items():
            if values[name] is None or not minimum <= values[name] <= maximum:
                errors[name] = f"Enter {minimum} to {maximum}, or leave both lat and lng empty."
    if errors:
        raise ValidationError(errors)
