from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction

from accounts.models import User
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
