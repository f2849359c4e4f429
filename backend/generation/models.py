import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from core.constraints import build_choice_constraint
from plans.models import Plan


class Outcome(models.TextChoices):
    OK = "ok"
    FAILED = "failed"


class GenerationLog(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="generation_logs")
    # The log outlives its plan: deleting a plan does not refund the quota.
    plan = models.ForeignKey(Plan, on_delete=models.SET_NULL, null=True, related_name="+")
    month = models.CharField(max_length=7)
    outcome = models.CharField(max_length=6, choices=Outcome)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            build_choice_constraint("outcome", Outcome.values),
            models.UniqueConstraint(
                name="generation_log_one_success_per_plan",
                fields=["plan"],
                condition=models.Q(outcome=Outcome.OK),
            ),
        ]
