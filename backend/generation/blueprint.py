"""A finished plan before it is saved. Field names match the Step and Task columns."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from core.categories import Category
from plans.models import Anchor, Phase, StepKind


@dataclass(frozen=True, kw_only=True)
class TaskBlueprint:
    order: int
    title: str
    due_date: date
    day_offset: int
    needs_business_day: bool

    def get_column_values(self) -> dict[str, Any]:
        return dict(vars(self))


@dataclass(frozen=True, kw_only=True)
class StepBlueprint:
    phase: Phase
    order: int
    kind: StepKind
    category: Category
    title: str
    description: str
    resource_ids: list[str]
    catalog_entry: dict[str, Any]
    due_date: date
    is_deadline: bool
    is_before_release: bool
    anchor: Anchor
    day_offset: int
    deadline_offset: int | None
    tasks: tuple[TaskBlueprint, ...]

    @property
    def key(self) -> str:
        return str(self.catalog_entry["key"])

    def get_column_values(self) -> dict[str, Any]:
        return {name: value for name, value in vars(self).items() if name != "tasks"}


@dataclass(frozen=True, kw_only=True)
class TokenUsage:
    prompt_token_count: int
    reply_token_count: int


@dataclass(frozen=True, kw_only=True)
class PlanBlueprint:
    title: str
    summary: str
    steps: tuple[StepBlueprint, ...]
    # None when the planner reported no usage.
    token_usage: TokenUsage | None = None
