"""Demo accounts, whose plans are generated and ticked by the same services as a user's."""

import uuid
from datetime import timedelta
from pathlib import Path
from typing import Any

import time_machine
import yaml
from django.db import transaction
from django.utils import timezone
from pydantic import BaseModel, TypeAdapter

from accounts.models import Role, User
from assessments.answers import ReleaseStatus
from assessments.models import SECTION_COUNT
from assessments.serializers import DraftAnswersSerializer
from assessments.services import save_draft
from generation.catalog_model import CatalogPlanModel
from generation.job import run_attempt
from generation.services import start_attempt
from plans.edits import edit_step, edit_task
from plans.models import Plan, PlanStatus, Task

DEMO_PASSWORD = "stepwell-demo"
DEMO_ACCOUNTS_PATH = Path(__file__).with_name("demo_accounts.yaml")
PLAN_AGE = timedelta(days=5)


class DemoPlan(BaseModel):
    subject_label: str = ""
    release_day_offset: int
    answers: dict[str, Any]


class DemoAccount(BaseModel):
    role: Role
    county: str = ""
    plans: list[DemoPlan]

    @property
    def email(self) -> str:
        return f"{self.role}@example.com"


def read_demo_accounts() -> list[DemoAccount]:
    entries = yaml.safe_load(DEMO_ACCOUNTS_PATH.read_text())
    return TypeAdapter(list[DemoAccount]).validate_python(entries)


def _generate_plan(*, user: User, demo_plan: DemoPlan) -> Plan:
    release_date = timezone.localdate() + timedelta(days=demo_plan.release_day_offset)
    with time_machine.travel(timezone.now() - PLAN_AGE):
        is_released = release_date <= timezone.localdate()
        answers = demo_plan.answers | {
            "releaseDate": release_date,
            "releaseStatus": ReleaseStatus.RELEASED if is_released else ReleaseStatus.PRE_RELEASE,
        }
        draft = save_draft(
            user=user,
            draft_id=uuid.uuid4(),
            subject_label=demo_plan.subject_label,
            section=SECTION_COUNT,
            answers=DraftAnswersSerializer.parse_data(answers),
            updated_at=timezone.now(),
        )
        attempt = start_attempt(draft=draft)
        run_attempt(attempt=attempt, model=CatalogPlanModel())
    return user.plans.get(pk=attempt.plan_id, status=PlanStatus.READY)


def _record_progress(*, plan: Plan) -> None:
    """Complete the first step and the past tasks, except one that shows the overdue state."""
    edit_step(user=plan.user, step_id=plan.steps.earliest("due_date", "order").id, done=True)
    past_tasks = Task.objects.filter(step__plan=plan, due_date__lt=timezone.localdate())
    for task in past_tasks.order_by("-due_date", "-step__order", "-order")[1:]:
        edit_task(user=plan.user, task_id=task.id, done=True)


@transaction.atomic
def load_demo_account(*, account: DemoAccount) -> None:
    """Leave an existing account as it is."""
    if User.objects.filter(email=account.email).exists():
        return
    user = User.objects.create_user(
        account.email,
        DEMO_PASSWORD,
        role=account.role,
        county=account.county,
        is_veteran=account.role == Role.VETERAN,
    )
    for demo_plan in account.plans:
        _record_progress(plan=_generate_plan(user=user, demo_plan=demo_plan))
