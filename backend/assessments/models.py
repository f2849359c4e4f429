from django.db import models

from accounts.models import User
from core.constraints import build_choice_constraint
from core.fields import EncryptedJsonField, EncryptedTextField

SECTION_COUNT = 6


class DraftStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"


class AssessmentDraft(models.Model):
    # Created by the app, so that a draft can start offline.
    id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="drafts")
    subject_label = EncryptedTextField(default="")
    section = models.PositiveSmallIntegerField(default=1)
    answers = EncryptedJsonField(default=dict)
    status = models.CharField(max_length=9, choices=DraftStatus, default=DraftStatus.DRAFT)
    updated_at = models.DateTimeField()

    class Meta:
        constraints = [
            build_choice_constraint("status", DraftStatus.values),
            models.CheckConstraint(
                name="assessments_draft_section_range",
                condition=models.Q(section__range=(1, SECTION_COUNT)),
            ),
        ]
