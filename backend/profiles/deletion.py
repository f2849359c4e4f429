from django.db import transaction

from accounts.models import User


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user and every row that refers to them, directly or not."""
    users = User.objects.filter(pk=user.pk)
    # A generation that is saving holds its plan's lock, and needs a key-share lock on the user
    # to commit. The first lock admits that one, so waiting for the plans cannot deadlock.
    list(users.select_for_update(no_key=True).values("pk"))
    list(user.plans.select_for_update().values("pk"))
    # From here, no other transaction can commit a row that refers to the user or to a plan.
    list(users.select_for_update().values("pk"))
    users.delete()
