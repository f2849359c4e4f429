from datetime import date, timedelta
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter

from assessments.answers import AssessmentAnswers, ReleaseStatus
from generation.catalog.loader import read_yaml

ANSWERS_ADAPTER = TypeAdapter(AssessmentAnswers)


def load_personas(today: date) -> dict[str, AssessmentAnswers]:
    personas = read_yaml(Path(__file__).with_name("personas.yaml"))
    return {name: build_answers(today, **values) for name, values in personas.items()}


def build_answers(today: date, *, days_until_release: int, **values: Any) -> AssessmentAnswers:
    return ANSWERS_ADAPTER.validate_python(
        {
            **values,
            "release_date": today + timedelta(days=days_until_release),
            "release_status": (
                ReleaseStatus.PRE_RELEASE if days_until_release > 0 else ReleaseStatus.RELEASED
            ),
        }
    )
