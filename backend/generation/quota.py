from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from generation.models import GenerationLog, Outcome
from plans.models import Plan, PlanStatus

MONTHLY_PLAN_LIMIT = 5


def get_quota_month() -> str:
    """Return the current month in America/New_York as YYYY-MM."""
    return f"{timezone.localdate():%Y-%m}"


def count_generated_plans(*, user: User, month: str) -> int:
    return user.generation_logs.filter(month=month, outcome=Outcome.OK).count()


def check_quota(*, user: User) -> None:
    """Raise 429 if the quota is exhausted. The caller holds the user's row lock."""
    running_count = user.plans.filter(
        status=PlanStatus.GENERATING, generation_deadline__gt=timezone.now()
    ).count()
    generated_count = count_generated_plans(user=user, month=get_quota_month())
    if generated_count + running_count >= MONTHLY_PLAN_LIMIT:
        raise ApiError(
            status_code=429,
            code="quota_exceeded",
            message=f"A user can generate at most {MONTHLY_PLAN_LIMIT} plans a month.",
        )


def log_generation(*, plan: Plan, outcome: Outcome) -> None:
    GenerationLog.objects.create(
        user_id=plan.user_id, plan=plan, month=get_quota_month(), outcome=outcome
    )
