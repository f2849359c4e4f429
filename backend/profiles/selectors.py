from typing import Any

from django.conf import settings

from accounts.models import User
from generation.quota import MONTHLY_PLAN_LIMIT, count_generated_plans, get_quota_month


def get_profile(*, user: User) -> dict[str, Any]:
    month = get_quota_month()
    return {
        "id": user.id,
        "email": user.email,
        "role": user.role or None,
        "county": user.county or None,
        "is_veteran": user.is_veteran,
        "active_plan_id": user.active_plan_id,
        "created_at": user.created_at,
        "plans_this_month": count_generated_plans(user=user, month=month),
        "monthly_plan_limit": MONTHLY_PLAN_LIMIT,
        "quota_month": month,
        "planner": settings.PLAN_MODEL,
    }
