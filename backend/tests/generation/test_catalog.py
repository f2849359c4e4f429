import csv
import re

import pytest
from django.conf import settings
from pydantic import ValidationError

from core.categories import Category
from directory.resource_types import RESOURCE_TYPES
from generation.catalog.loader import load_catalog
from generation.catalog.schema import Catalog
from generation.evaluation.reading_grade import get_reading_grade
from generation.evaluation.rules import PHONE_PATTERN
from generation.wording import render_text
from plans.models import Phase

CATALOG = load_catalog()
VALID_STEP = {
    "key": "example",
    "priority": "high",
    "category": "housing",
    "phase": "h72",
    "title": "Example",
    "description": ["Text."],
    "bring": "papers.",
    "ask": "a question.",
    "tasks": ["First", "Second"],
    "source_url": "https://example.com",
    "reviewed_on": "2027-01-10",
}


def get_texts(step):
    parts = [*step.description, *step.tasks, *(CATALOG.notices[key] for key in step.notices)]
    return [step.title, step.bring, step.ask, *(part.text for part in parts)]


def find_steps(pattern, *, is_third_person=False):
    return [
        step.key
        for step in CATALOG.steps
        for text in get_texts(step)
        if not (is_third_person and step.addresses_helper)
        and re.search(pattern, render_text(text, is_third_person=is_third_person))
    ]


def validate_steps(*steps):
    return Catalog(phone_lines=CATALOG.phone_lines, notices=CATALOG.notices, steps=steps)


def test_catalog_has_at_least_70_steps():
    assert len(CATALOG.steps) >= 70


def test_catalog_covers_every_phase():
    assert {step.phase for step in CATALOG.steps} == set(Phase)


def test_every_need_has_a_step_of_its_own():
    assert {need for step in CATALOG.steps for need in step.needs} == set(Category)


def test_resource_rules_name_directory_types():
    assert {rule.type for step in CATALOG.steps for rule in step.resources} <= set(RESOURCE_TYPES)


@pytest.mark.parametrize(
    ("notice_key", "resource_types"),
    [
        ("voter_form", {"dmv_office", "social_services"}),
        (
            "location_rules",
            {
                "career_center",
                "community_college",
                "public_library",
                "housing_authority",
                "transitional_housing",
                "emergency_shelter",
                "recovery_housing",
                "veteran_housing",
            },
        ),
    ],
)
def test_step_that_links_an_office_carries_its_notice(notice_key, resource_types):
    keys_without_notice = [
        step.key
        for step in CATALOG.steps
        if "military" not in step.when
        and resource_types & {rule.type for rule in step.resources}
        and notice_key not in step.notices
    ]

    assert keys_without_notice == []


def test_every_placeholder_is_filled():
    assert find_steps(r"[{}]") == []


def test_phone_numbers_appear_only_as_placeholders():
    texts = [text for step in CATALOG.steps for text in get_texts(step)]

    assert [text for text in texts if PHONE_PATTERN.search(text)] == []


def test_object_pronouns_are_marked():
    pattern = r"\b(help|helps|lets|tell|give|gets|keeps|refer|send|cost|to|for|with|without) they\b"

    assert find_steps(pattern, is_third_person=True) == []


def test_phone_lines_agree_with_the_directory_where_it_has_the_same_service():
    with (settings.BASE_DIR / "directory/data/resources.csv").open() as file:
        directory_phones = {row["phone"] for row in csv.DictReader(file)}

    missing_keys = {
        k for k, line in CATALOG.phone_lines.items() if line.phone not in directory_phones
    }

    assert missing_keys <= {"credit_report", "dmv", "va_health"}


def test_no_step_reads_above_sixth_grade():
    grades = {step.key: get_reading_grade("\n".join(get_texts(step))) for step in CATALOG.steps}

    assert {key: grade for key, grade in grades.items() if grade >= 7} == {}


def test_schema_accepts_a_minimal_step():
    assert validate_steps(VALID_STEP).steps[0].fallback_line == "nc_211"


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"when": ["has_boat"]}, "unknown flag 'has_boat'"),
        ({"titel": "Example"}, "Extra inputs"),
        ({"day": 45}, "day 45 is outside phase h72"),
        ({"tasks": ["Only one"]}, "at least 2"),
        ({"tasks": [{"text": "A", "day": 3}, "B"]}, "must not decrease"),
        ({"tasks": [{"text": "A", "how": "visit"}, "B"]}, "`to` is required"),
        ({"title": "Call {nobody}"}, "unknown placeholder 'nobody'"),
        ({"prerequisites": ["missing"]}, "must be defined earlier"),
        ({"fallback_line": "missing"}, "unknown fallback_line"),
        ({"notices": ["missing"]}, "unknown notices"),
        ({"kind": "safety"}, "needs priority required"),
        ({"deadline_day": 5}, "needs kind legal or safety"),
        ({"kind": "legal", "priority": "required", "deadline_day": 5}, "call today"),
        ({"source_url": "a friend"}, "URL"),
    ],
)
def test_schema_rejects_an_editing_mistake(changes, expected_message):
    with pytest.raises(ValidationError, match=re.escape(expected_message)):
        validate_steps({**VALID_STEP, **changes})


def test_schema_rejects_a_duplicate_key():
    with pytest.raises(ValidationError, match="duplicate step key"):
        validate_steps(VALID_STEP, VALID_STEP)
