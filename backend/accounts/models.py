import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from core.constraints import build_choice_constraint
from core.counties import COUNTIES


class Role(models.TextChoices):
    SELF = "self"
    VETERAN = "veteran"
    SUPPORTER = "supporter"
    PROFESSIONAL = "professional"


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_user(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(AbstractBaseUser, PermissionsMixin):
    """The sign-in account and its profile."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    role = models.CharField(max_length=12, choices=Role, blank=True)
    county = models.CharField(max_length=12, blank=True)
    is_veteran = models.BooleanField(default=False)
    # Not a foreign key: the plans app depends on this one. The id may name a deleted plan.
    active_plan_id = models.UUIDField(null=True, blank=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="accounts_user_email_lowercase", condition=models.Q(email=Lower("email"))
            ),
            build_choice_constraint("role", ["", *Role.values]),
            build_choice_constraint("county", ["", *COUNTIES]),
        ]


class DeviceToken(models.Model):
    """One signed-in device. Only the token's SHA-256 digest is stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tokens")
    digest = models.CharField(max_length=64, unique=True)
    last_used_at = models.DateTimeField(default=timezone.now)


class PasswordResetCode(models.Model):
    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
