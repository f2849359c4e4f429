"""Plans in their JSON shape.

These reads are the API's hot path, so they build dictionaries from `values()` rows with a constant
number of queries. Every list has a total order: an unchanged plan must keep its ETag.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, OuterRef, QuerySet, When
from django.http import Http404
from django.utils import timezone

from accounts.models import User
from directory.selectors import get_resources_json
from plans.models import FailureCode, Plan, PlanStatus, Step, Task
from plans.progress import compute_percent_done

JsonObject = dict[str, Any]

LIST_ITEM_COLUMNS = (
    "id",
    "assessment_id",
    "revision",
    "subject_label",
    "title",
    "county",
    "is_veteran",
    "status",
    "planner",
    "generation_stage",
    "generation_deadline",
    "failure_code",
    "created_at",
)
STEP_COLUMNS = (
    "id",
    "phase",
    "order",
    "kind",
    "category",
    "title",
    "description",
    "due_date",
    "is_deadline",
    "is_before_release",
    "done",
    "done_at",
    "notes",
    "resource_ids",
    "catalog_entry",
)

# Built once, because constructing a queryset costs more than running it. Never evaluate them
# directly: `filter` returns a copy.
_OPEN_DUE_DATES = Step.objects.filter(plan=OuterRef("pk")).values_list(
    Case(When(done=False, then="due_date"))
)
_LIST_ITEM_ROWS = Plan.objects.order_by("-created_at", "id").values(
    *LIST_ITEM_COLUMNS, open_due_dates=ArraySubquery(_OPEN_DUE_DATES)
)
_PLAN_ROWS = Plan.objects.values(*LIST_ITEM_COLUMNS, "summary", "transition")
_STEP_ROWS = Step.objects.order_by("order", "id").values(*STEP_COLUMNS)
_TASK_ROWS = Task.objects.order_by("order", "id").values_list(
    "id", "step_id", "title", "due_date", "done"
)


def _build_list_item(
    *, row: Mapping[str, Any], open_due_dates: Sequence[date | None]
) -> JsonObject:
    """`open_due_dates` has one item for each step, which is None if the step is done."""
    status, failure_code = row["status"], row["failure_code"]
    # Derived on read, so that the plan fails on time even if no worker is running.
    if status == PlanStatus.GENERATING and row["generation_deadline"] <= timezone.now():
        status, failure_code = PlanStatus.FAILED, FailureCode.TIMEOUT
    return {
        "id": row["id"],
        "assessmentId": row["assessment_id"],
        "revision": row["revision"],
        "subjectLabel": row["subject_label"] or None,
        "title": row["title"],
        "county": row["county"],
        "isVeteran": row["is_veteran"],
        "status": status,
        "planner": row["planner"],
        "generationStage": row["generation_stage"],
        "failureCode": failure_code or None,
        "createdAt": row["created_at"],
        "percentDone": compute_percent_done(
            done_step_count=open_due_dates.count(None), step_count=len(open_due_dates)
        ),
        "stepCount": len(open_due_dates),
        "openStepDueDates": sorted(filter(None, open_due_dates)),
    }


def _build_list_items(*, rows: QuerySet[Any, Any]) -> list[JsonObject]:
    return [_build_list_item(row=row, open_due_dates=row["open_due_dates"]) for row in rows]


def list_plans(*, user: User) -> list[JsonObject]:
    """Return the shape of PlanListItemSerializer, newest first."""
    return _build_list_items(rows=_LIST_ITEM_ROWS.filter(user_id=user.id))


def get_plan_list_item(*, plan_id: UUID) -> JsonObject:
    """Return the shape of PlanListItemSerializer. The caller checks ownership."""
    items = _build_list_items(rows=_LIST_ITEM_ROWS.filter(pk=plan_id))
    if not items:
        raise Http404
    return items[0]


def _group_tasks_by_step_id(*, plan_id: UUID) -> defaultdict[UUID, list[JsonObject]]:
    tasks_by_step_id = defaultdict(list)
    for task_id, step_id, title, due_date, done in _TASK_ROWS.filter(step__plan_id=plan_id):
        tasks_by_step_id[step_id].append(
            {"id": task_id, "title": title, "dueDate": due_date, "done": done}
        )
    return tasks_by_step_id


def _build_step(*, row: Mapping[str, Any], plan_id: UUID, tasks: list[JsonObject]) -> JsonObject:
    catalog_entry = row["catalog_entry"]
    return {
        "id": row["id"],
        "planId": plan_id,
        "phase": row["phase"],
        "order": row["order"],
        "kind": row["kind"],
        "category": row["category"],
        "title": row["title"],
        "description": row["description"],
        "dueDate": row["due_date"],
        "isDeadline": row["is_deadline"],
        "isBeforeRelease": row["is_before_release"],
        "done": row["done"],
        "doneAt": row["done_at"],
        "notes": row["notes"],
        "resourceIds": row["resource_ids"],
        "sourceUrl": catalog_entry.get("sourceUrl"),
        "reviewedOn": catalog_entry.get("reviewedOn"),
        "fallbackLine": catalog_entry.get("fallbackLine"),
        "tasks": tasks,
    }


def get_plan(*, user: User, plan_id: UUID) -> JsonObject:
    """Return the shape of PlanSerializer."""
    try:
        row = _PLAN_ROWS.get(pk=plan_id, user_id=user.id)
    except Plan.DoesNotExist:
        raise Http404 from None
    step_rows = list(_STEP_ROWS.filter(plan_id=plan_id))
    tasks_by_step_id = _group_tasks_by_step_id(plan_id=plan_id)
    resource_ids = {resource_id for step in step_rows for resource_id in step["resource_ids"]}
    return {
        **_build_list_item(
            row=row,
            open_due_dates=[None if step["done"] else step["due_date"] for step in step_rows],
        ),
        "summary": row["summary"],
        "subjectType": row["transition"]["subjectType"],
        "transitionType": row["transition"]["transitionType"],
        "releaseDate": row["transition"]["releaseDate"],
        "steps": [
            _build_step(row=step, plan_id=plan_id, tasks=tasks_by_step_id[step["id"]])
            for step in step_rows
        ],
        "resources": get_resources_json(resource_ids=resource_ids),
    }
