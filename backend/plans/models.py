import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from assessments.models import AssessmentDraft
from core.categories import Category
from core.constraints import build_choice_constraint
from core.counties import COUNTIES
from core.fields import EncryptedJsonField, EncryptedTextField

MAX_STEP_RESOURCE_COUNT = 3


class PlanStatus(models.TextChoices):
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"
    ARCHIVED = "archived"


class Planner(models.TextChoices):
    """The PlanModel implementation that made a plan."""

    CHAT = "chat"
    CATALOG = "catalog"


class GenerationStage(models.TextChoices):
    QUEUED = "queued"
    MATCHING = "matching"
    WRITING = "writing"
    SCHEDULING = "scheduling"


class FailureCode(models.TextChoices):
    TIMEOUT = "timeout"
    REFUSAL = "refusal"
    TRUNCATED_REPLY = "truncated_reply"
    TRUNCATED_PROMPT = "truncated_prompt"
    EMPTY_REPLY = "empty_reply"
    INVALID_REPLY = "invalid_reply"
    MODEL_UNAUTHORIZED = "model_unauthorized"
    MODEL_RATE_LIMITED = "model_rate_limited"
    MODEL_ERROR = "model_error"
    MODEL_UNREACHABLE = "model_unreachable"
    INVALID_ANSWERS = "invalid_answers"
    QUEUE_UNAVAILABLE = "queue_unavailable"
    INTERNAL_ERROR = "internal_error"


class Anchor(models.TextChoices):
    """The date that a step's day_offset counts from."""

    # The release date, or the plan's creation date if that is later.
    RELEASE = "release"
    CREATION = "creation"


class Phase(models.TextChoices):
    H72 = "h72"
    D30 = "d30"
    D90 = "d90"
    M6 = "m6"


class StepKind(models.TextChoices):
    ROUTINE = "routine"
    SAFETY = "safety"
    LEGAL = "legal"


class Plan(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="plans")
    assessment = models.OneToOneField(
        AssessmentDraft, on_delete=models.CASCADE, related_name="plan"
    )
    subject_label = EncryptedTextField(default="")
    title = EncryptedTextField(default="")
    summary = EncryptedTextField(default="")
    # {subjectType, transitionType, releaseDate}: assessment answers, hence encrypted.
    transition = EncryptedJsonField()
    county = models.CharField(max_length=12)
    is_veteran = models.BooleanField(default=False)
    status = models.CharField(max_length=10, choices=PlanStatus, default=PlanStatus.GENERATING)
    planner = models.CharField(max_length=7, choices=Planner)
    generation_stage = models.CharField(
        max_length=10, choices=GenerationStage, default=GenerationStage.QUEUED
    )
    generation_deadline = models.DateTimeField()
    failure_code = models.CharField(max_length=32, blank=True)
    # Increases with every edit of the plan, its steps or its tasks.
    revision = models.PositiveIntegerField(default=0)
    # Field name -> time of its last edit, for last-write-wins.
    field_timestamps = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            build_choice_constraint("status", PlanStatus.values),
            build_choice_constraint("county", COUNTIES),
        ]


class Step(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    plan = models.ForeignKey(Plan, on_delete=models.CASCADE, related_name="steps")
    phase = models.CharField(max_length=3, choices=Phase)
    order = models.PositiveSmallIntegerField()
    kind = models.CharField(max_length=7, choices=StepKind, default=StepKind.ROUTINE)
    category = models.CharField(max_length=14, choices=Category)
    title = EncryptedTextField()
    description = EncryptedTextField(default="")
    notes = EncryptedTextField(default="")
    resource_ids = EncryptedJsonField(default=list)
    # {key, sourceUrl, reviewedOn, fallbackLine: {name, phone}, prerequisiteKeys}; {} for a user's
    # own step.
    catalog_entry = EncryptedJsonField(default=dict)
    due_date = models.DateField()
    # The due date derives from a date set by law or by an agency, which an edit does not move.
    is_deadline = models.BooleanField(default=False)
    is_before_release = models.BooleanField(default=False)
    # Empty for a user's own step, which a new release date does not move.
    anchor = models.CharField(max_length=8, choices=Anchor, blank=True)
    # Days from the anchor to the first task, before weekends and the daily limit are applied.
    day_offset = models.SmallIntegerField(default=0)
    # Days from the real release date to the deadline.
    deadline_offset = models.SmallIntegerField(null=True, blank=True)
    done = models.BooleanField(default=False)
    done_at = models.DateTimeField(null=True, blank=True)
    field_timestamps = models.JSONField(default=dict)

    class Meta:
        constraints = [
            build_choice_constraint("phase", Phase.values),
            build_choice_constraint("kind", StepKind.values),
            build_choice_constraint("category", Category.values),
        ]


class Task(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    step = models.ForeignKey(Step, on_delete=models.CASCADE, related_name="tasks")
    order = models.PositiveSmallIntegerField()
    title = EncryptedTextField()
    due_date = models.DateField()
    # Days after the step's first task; null for a user's own task.
    day_offset = models.SmallIntegerField(null=True, blank=True)
    needs_business_day = models.BooleanField(default=False)
    done = models.BooleanField(default=False)
    field_timestamps = models.JSONField(default=dict)


class Attachment(models.Model):
    """A photo on a step. plans.attachments.files stores its encrypted JPEG."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    step = models.ForeignKey(Step, on_delete=models.CASCADE, related_name="attachments")
    file_name = models.CharField(max_length=100)
    byte_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
