"""The flags that a catalog entry's `when` list can test."""

from collections.abc import Callable, Iterable
from datetime import date
from functools import cache

from assessments.answers import (
    AssessmentAnswers,
    BudgetLevel,
    IdDocument,
    PhoneAccess,
    SubjectType,
    SupervisionType,
    TransitionType,
    TransportMode,
    YesNoUnknown,
)
from core.categories import Category

NEED_FLAGS = {category: f"needs_{category.value}" for category in Category}
DOCUMENT_FLAGS = {document: f"has_{document.value}" for document in IdDocument}


def is_incarceration(answers: AssessmentAnswers) -> bool:
    return answers.transition_type == TransitionType.INCARCERATION


ANSWER_FLAGS: dict[str, Callable[[AssessmentAnswers], bool]] = {
    "incarceration": is_incarceration,
    "military": lambda a: not is_incarceration(a),
    "veteran": lambda a: a.is_veteran or not is_incarceration(a),
    "for_self": lambda a: a.subject_type == SubjectType.SELF,
    "for_loved_one": lambda a: a.subject_type == SubjectType.LOVED_ONE,
    "for_client": lambda a: a.subject_type == SubjectType.CLIENT,
    "supervised": lambda a: is_incarceration(a) and a.supervision_type != SupervisionType.NONE,
    "supervision_unknown": lambda a: a.supervision_type == SupervisionType.UNKNOWN,
    "federal": lambda a: a.supervision_type == SupervisionType.FEDERAL,
    "housed": lambda a: a.has_housing == YesNoUnknown.YES,
    "unhoused": lambda a: a.has_housing == YesNoUnknown.NO,
    "medication": lambda a: a.takes_medication == YesNoUnknown.YES,
    "no_medication": lambda a: a.takes_medication == YesNoUnknown.NO,
    "children": lambda a: a.has_children == YesNoUnknown.YES,
    "no_children": lambda a: a.has_children == YesNoUnknown.NO,
    "documents_unknown": lambda a: a.id_documents is None,
    "has_photo_id": lambda a: bool(
        {IdDocument.STATE_ID, IdDocument.DRIVERS_LICENSE} & (a.id_documents or frozenset())
    ),
    "car": lambda a: a.transport_mode == TransportMode.CAR,
    "bus": lambda a: a.transport_mode == TransportMode.BUS,
    "rides": lambda a: a.transport_mode == TransportMode.RIDES,
    "own_phone": lambda a: a.phone_access == PhoneAccess.OWN,
    "shared_phone": lambda a: a.phone_access == PhoneAccess.SHARED,
    "no_phone": lambda a: a.phone_access == PhoneAccess.NONE,
    "no_money": lambda a: a.budget_level == BudgetLevel.NONE,
    "low_budget": lambda a: a.budget_level != BudgetLevel.MODERATE,
}

# Each takes the days since the release date, which are negative before it.
DATE_FLAGS: dict[str, Callable[[int], bool]] = {
    "months_ahead": lambda days: days <= -90,
    "weeks_ahead": lambda days: days <= -21,
    "before_release": lambda days: days < 0,
    "first_day_ahead": lambda days: days <= 0,
    "recent": lambda days: days <= 89,
    "long_ago": lambda days: days > 365,
}

# Set for the paragraphs and tasks of one step, from that step's deadline_day.
DEADLINE_PASSED_FLAG = "deadline_passed"

FLAG_NAMES = frozenset(
    [
        *ANSWER_FLAGS,
        *DATE_FLAGS,
        *NEED_FLAGS.values(),
        *DOCUMENT_FLAGS.values(),
        DEADLINE_PASSED_FLAG,
    ]
)


def get_flags(answers: AssessmentAnswers, today: date) -> frozenset[str]:
    days_since_release = (today - answers.release_date).days
    return frozenset(
        [
            *(name for name, predicate in ANSWER_FLAGS.items() if predicate(answers)),
            *(name for name, predicate in DATE_FLAGS.items() if predicate(days_since_release)),
            *(NEED_FLAGS[need] for need in answers.needs),
            *(DOCUMENT_FLAGS[document] for document in answers.id_documents or ()),
        ]
    )


@cache
def parse_clause(clause: str) -> list[tuple[str, bool]]:
    """Parses "a or not b" into [("a", True), ("b", False)]."""
    return [
        (term.removeprefix("not "), not term.startswith("not ")) for term in clause.split(" or ")
    ]


def match_conditions(clauses: Iterable[str], flags: frozenset[str]) -> bool:
    return all(
        any((name in flags) == expected for name, expected in parse_clause(clause))
        for clause in clauses
    )
