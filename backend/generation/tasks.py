from datetime import datetime
from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import worker_ready

from generation.attempts import Attempt
from generation.configuration import get_plan_model
from generation.job import run_attempt


@worker_ready.connect
def preload_plan_model(**kwargs: Any) -> None:
    """Import the chat client now, so that the import does not count against a plan's deadline."""
    get_plan_model()


@shared_task
def generate_plan_task(user_id: str, plan_id: str, deadline: str) -> None:
    attempt = Attempt(
        user_id=UUID(user_id), plan_id=UUID(plan_id), deadline=datetime.fromisoformat(deadline)
    )
    run_attempt(attempt=attempt, model=get_plan_model())
