"""The schema of the catalog's YAML files. docs/plan-generation.md describes each field."""

from datetime import date
from enum import StrEnum
from string import Formatter
from typing import Annotated, Any, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, HttpUrl, model_validator

from core.categories import Category
from generation.catalog.conditions import FLAG_NAMES, NEED_FLAGS, parse_clause
from plans.models import Phase, StepKind
from plans.scheduler import get_phase


def validate_clause(clause: str) -> str:
    for name, _ in parse_clause(clause):
        if name not in FLAG_NAMES:
            raise ValueError(f"unknown flag {name!r}; expected one of {sorted(FLAG_NAMES)}")
    return clause


Conditions = tuple[Annotated[str, AfterValidator(validate_clause)], ...]


class Priority(StrEnum):
    REQUIRED = "required"
    HIGH = "high"
    # Left out where it would make the plan longer than is typical for its number of needs.
    MEDIUM = "medium"
    LOW = "low"
    # Used only to reach the minimum step count or to fill an empty phase.
    FILLER = "filler"


class Actor(StrEnum):
    SUBJECT = "subject"
    HELPER = "helper"
    # The helper in a plan for someone else, otherwise the subject.
    EITHER = "either"


class Channel(StrEnum):
    PAPER = "paper"
    STAFF = "staff"
    CALL = "call"
    ANYTIME_CALL = "anytime_call"
    VISIT = "visit"
    ERRAND = "errand"
    ONLINE = "online"


BUSINESS_DAY_CHANNELS = {Channel.STAFF, Channel.CALL, Channel.VISIT}
CUSTODY_CHANNELS = {Channel.PAPER, Channel.STAFF}


class CatalogModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class ConditionalText(CatalogModel):
    """Written in YAML as a mapping, or as a plain string when it has no conditions."""

    text: str = Field(min_length=1)
    when: Conditions = ()

    @model_validator(mode="before")
    @classmethod
    def expand_string(cls, value: Any) -> Any:
        return {"text": value} if isinstance(value, str) else value


class CatalogTask(ConditionalText):
    how: Channel = Channel.PAPER
    by: Actor = Actor.SUBJECT
    day: int = Field(default=0, ge=0, le=60)
    # The destination of a visit, named in the task that arranges the ride.
    to: str | None = None

    @model_validator(mode="after")
    def validate_destination(self) -> Self:
        if (self.how == Channel.VISIT) != (self.to is not None):
            raise ValueError(f"`to` is required for how=visit only, got how={self.how}")
        return self


class ResourceRule(CatalogModel):
    """Written in YAML as a mapping, or as the type alone."""

    type: str
    when: Conditions = ()
    # Matched, ignoring case, against the resource's name and eligibility text.
    with_words: tuple[str, ...] = ()
    without_words: tuple[str, ...] = ()

    @model_validator(mode="before")
    @classmethod
    def expand_string(cls, value: Any) -> Any:
        return {"type": value} if isinstance(value, str) else value


class PhoneLine(CatalogModel):
    name: str
    phone: str = Field(pattern=r"^(\d{3}|\d{3}-\d{3}-\d{4})$")
    source_url: HttpUrl


class CatalogStep(CatalogModel):
    key: str = Field(pattern=r"^[a-z][a-z0-9_]*$")
    when: Conditions = ()
    min_days_since_release: int | None = None
    max_days_since_release: int | None = None
    priority: Priority
    kind: StepKind = StepKind.ROUTINE
    category: Category
    phase: Phase
    day: int = Field(default=0, ge=0, le=180)
    day_if_long_ago: int | None = Field(default=None, ge=0, le=180)
    days_before_release: int | None = Field(default=None, ge=1, le=400)
    days_from_today: int | None = Field(default=None, ge=0, le=30)
    deadline_day: int | None = None
    prerequisites: tuple[str, ...] = ()
    # The text addresses the person who made a plan for someone else, and is shown unchanged.
    addresses_helper: bool = False
    title: str = Field(max_length=80)
    helper_title: str | None = Field(default=None, max_length=80)
    description: tuple[ConditionalText, ...] = Field(min_length=1)
    notices: tuple[str, ...] = ()
    bring: str
    ask: str
    tasks: tuple[CatalogTask, ...] = Field(min_length=2)
    resources: tuple[ResourceRule, ...] = ()
    fallback_line: str = "nc_211"
    source_url: HttpUrl
    reviewed_on: date

    @property
    def needs(self) -> set[Category]:
        """The chosen needs that this step answers."""
        names = {name for clause in self.when for name, is_set in parse_clause(clause) if is_set}
        return {self.category} if NEED_FLAGS[self.category] in names else set()

    @model_validator(mode="after")
    def validate_timing(self) -> Self:
        if get_phase(self.day) != self.phase:
            raise ValueError(f"day {self.day} is outside phase {self.phase}")
        if self.days_before_release is not None and self.days_from_today is not None:
            raise ValueError("days_before_release and days_from_today are mutually exclusive")
        task_days = [task.day for task in self.tasks]
        if task_days != sorted(task_days):
            raise ValueError(f"task days must not decrease, got {task_days}")
        return self

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        if self.kind != StepKind.ROUTINE and self.priority != Priority.REQUIRED:
            raise ValueError(f"a {self.kind} step needs priority required, got {self.priority}")
        if self.deadline_day is not None:
            if self.kind == StepKind.ROUTINE:
                raise ValueError("a step with deadline_day needs kind legal or safety")
            if not any("call today" in part.text.lower() for part in self.description):
                raise ValueError('a step with deadline_day needs "call today" in its description')
        return self


Terms = tuple[Annotated[str, Field(pattern=r"^[A-Za-z]+( [A-Za-z]+)*$")], ...]


class Vocabulary(CatalogModel):
    """The words and phrases that a model may write."""

    general: Terms
    by_category: dict[Category, Terms]


class Catalog(CatalogModel):
    phone_lines: dict[str, PhoneLine]
    notices: dict[str, ConditionalText]
    steps: tuple[CatalogStep, ...]

    @model_validator(mode="after")
    def validate_references(self) -> Self:
        earlier_steps: dict[str, CatalogStep] = {}
        for step in self.steps:
            if step.key in earlier_steps:
                raise ValueError(f"duplicate step key {step.key!r}")
            if step.fallback_line not in self.phone_lines:
                raise ValueError(f"{step.key}: unknown fallback_line {step.fallback_line!r}")
            if unknown_keys := set(step.notices) - set(self.notices):
                raise ValueError(f"{step.key}: unknown notices {sorted(unknown_keys)}")
            self.validate_placeholders(step)
            for key in step.prerequisites:
                if key not in earlier_steps:
                    raise ValueError(f"{step.key}: prerequisite {key!r} must be defined earlier")
                # Safety and legal steps are listed first, so they cannot follow a routine step.
                if step.kind != StepKind.ROUTINE and earlier_steps[key].kind == StepKind.ROUTINE:
                    raise ValueError(f"{step.key}: prerequisite {key!r} must not be routine")
            earlier_steps[step.key] = step
        return self

    def validate_placeholders(self, step: CatalogStep) -> None:
        parts = [*step.description, *step.tasks, *(self.notices[key] for key in step.notices)]
        for text in (step.title, step.bring, step.ask, *(part.text for part in parts)):
            for _, name, _, _ in Formatter().parse(text):
                if name is not None and name != "you" and name not in self.phone_lines:
                    raise ValueError(f"{step.key}: unknown placeholder {name!r}")
