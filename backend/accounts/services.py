from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction

from accounts.models import DeviceToken, PasswordResetCode, User
from core.errors import ApiError


def create_account(*, email: str, password: str) -> User:
    try:
        with transaction.atomic():
            return User.objects.create_user(email, password)
    except IntegrityError:
        raise ApiError(
            status_code=409, code="email_taken", message="An account with this email exists."
        ) from None


def verify_credentials(*, email: str, password: str) -> User:
    user = authenticate(email=email, password=password)
    if user is None:
        raise ApiError(
            status_code=401, code="invalid_credentials", message="The email or password is wrong."
        )
    return user


@transaction.atomic
def change_password(*, token: DeviceToken, current_password: str, new_password: str) -> None:
    """Set the password of the user of `token`, and revoke their other tokens and reset code."""
    user = token.user
    if not user.check_password(current_password):
        # Not 401, which the app treats as an expired session.
        raise ApiError(status_code=400, code="wrong_password", message="currentPassword is wrong.")
    user.set_password(new_password)
    user.save(update_fields=["password"])
    user.tokens.exclude(pk=token.pk).delete()
    PasswordResetCode.objects.filter(user=user).delete()
