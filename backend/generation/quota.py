from django.utils import timezone

from accounts.models import User
from generation.models import Outcome

MONTHLY_PLAN_LIMIT = 5


def get_quota_month() -> str:
    """Return the current month in America/New_York as YYYY-MM."""
    return f"{timezone.localdate():%Y-%m}"


def count_generated_plans(*, user: User, month: str) -> int:
    return user.generation_logs.filter(month=month, outcome=Outcome.OK).count()
