from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User


def lock_user(*, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends. Raise Http404 if the account is deleted."""
    # no_key: rows that reference the user can still be inserted by other transactions.
    return get_object_or_404(User.objects.select_for_update(no_key=True), pk=user_id)
