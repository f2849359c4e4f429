"""Converts a draft's partial answers to the complete answers that a plan needs."""

from datetime import date
from typing import Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from rest_framework.exceptions import ValidationError

from assessments.answers import (
    AssessmentAnswers,
    ReleaseStatus,
    SubjectType,
    SupervisionType,
    TransitionType,
)
from assessments.models import AssessmentDraft

REQUIRED_ANSWERS = (
    "subject_type",
    "transition_type",
    "release_status",
    "release_date",
    "county",
    "needs",
)
MAX_YEARS_AHEAD = 5
MAX_YEARS_AGO = 80
MILITARY_ANSWERS = {
    "is_veteran": True,
    "conviction_type": "",
    "supervision_type": SupervisionType.NONE,
}

_answers_adapter = TypeAdapter(AssessmentAnswers)


def find_release_date_range_error(*, release_date: date, today: date) -> str | None:
    # Compared as tuples because February 29 has no equivalent in most years.
    offset = (release_date.year - today.year, release_date.month, release_date.day)
    if offset > (MAX_YEARS_AHEAD, today.month, today.day):
        return f"releaseDate must be at most {MAX_YEARS_AHEAD} years ahead."
    if offset < (-MAX_YEARS_AGO, today.month, today.day):
        return f"releaseDate must be at most {MAX_YEARS_AGO} years ago."
    return None


def _find_release_date_error(*, answers: AssessmentAnswers, today: date) -> str | None:
    release_date = answers.release_date
    if answers.release_status == ReleaseStatus.RELEASED and release_date > today:
        return "releaseDate must not be after today when releaseStatus is released."
    if answers.release_status == ReleaseStatus.PRE_RELEASE and release_date < today:
        return "releaseDate must not be before today when releaseStatus is pre_release."
    return find_release_date_range_error(release_date=release_date, today=today)


def _check_required_answers(*, draft: AssessmentDraft) -> None:
    errors = {
        f"answers.{to_camel(name)}": "This answer is required."
        for name in REQUIRED_ANSWERS
        if not draft.answers.get(name)
    }
    is_for_other = draft.answers.get("subject_type", SubjectType.SELF) != SubjectType.SELF
    if is_for_other and not draft.subject_label:
        errors["subjectLabel"] = "subjectLabel is required unless subjectType is self."
    if errors:
        raise ValidationError(errors)


def parse_answers(*, draft: AssessmentDraft, today: date) -> AssessmentAnswers:
    """Raise ValidationError, keyed by field, if `draft` is incomplete or inconsistent."""
    _check_required_answers(draft=draft)
    values: dict[str, Any] = dict(draft.answers)
    if values["subject_type"] == SubjectType.SELF:
        values.setdefault("is_veteran", draft.user.is_veteran)
    if values["transition_type"] == TransitionType.MILITARY:
        values |= MILITARY_ANSWERS
    answers = _answers_adapter.validate_python(values)
    if message := _find_release_date_error(answers=answers, today=today):
        raise ValidationError({"answers.releaseDate": message})
    return answers
