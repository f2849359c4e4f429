from django.db import transaction

from accounts.locks import lock_user
from accounts.models import User


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user and every row that refers to them, directly or not."""
    users = User.objects.filter(pk=user.pk)
    # A transaction that holds a plan's lock may need a key-share lock on the user to commit.
    # lock_user admits that lock, so waiting for the plans cannot deadlock.
    lock_user(user_id=user.pk)
    list(user.plans.select_for_update().values("pk"))
    # From here, no other transaction can commit a row that refers to the user or to a plan.
    list(users.select_for_update().values("pk"))
    users.delete()
