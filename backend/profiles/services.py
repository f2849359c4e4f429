from typing import Any

from django.http import Http404

from accounts.models import Role, User


def update_profile(*, user: User, changes: dict[str, Any]) -> None:
    active_plan_id = changes.get("active_plan_id")
    if active_plan_id and not user.plans.filter(pk=active_plan_id).exists():
        raise Http404
    if changes.get("role") == Role.VETERAN:
        changes = {**changes, "is_veteran": True}
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    User.objects.filter(pk=user.pk).update(**changes)
