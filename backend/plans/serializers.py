"""Request serializers validate. Response serializers only describe `selectors` to OpenAPI."""

import uuid
from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from django.utils import timezone
from rest_framework import serializers

from assessments.answers import SubjectType, TransitionType
from assessments.completion import find_release_date_range_error
from core.categories import Category
from core.counties import COUNTIES
from core.serializers import CamelCaseSerializer, TimestampField
from directory.serializers import ResourceSerializer
from plans import limits
from plans.models import (
    MAX_STEP_RESOURCE_COUNT,
    FailureCode,
    GenerationStage,
    Phase,
    Planner,
    PlanStatus,
    StepKind,
)

EDITABLE_PLAN_STATUSES = [PlanStatus.READY.value, PlanStatus.ARCHIVED.value]


class TaskSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    due_date = serializers.DateField()
    done = serializers.BooleanField()


class FallbackLineSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    phone = serializers.CharField()


class StepSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    plan_id = serializers.UUIDField()
    phase = serializers.ChoiceField(Phase.choices)
    order = serializers.IntegerField()
    kind = serializers.ChoiceField(StepKind.choices)
    category = serializers.ChoiceField(Category.choices)
    title = serializers.CharField()
    description = serializers.CharField(allow_blank=True)
    due_date = serializers.DateField()
    is_deadline = serializers.BooleanField(help_text="Set by law or by an agency.")
    is_before_release = serializers.BooleanField()
    done = serializers.BooleanField()
    done_at = serializers.DateTimeField(allow_null=True)
    notes = serializers.CharField(allow_blank=True)
    resource_ids = serializers.ListField(child=serializers.UUIDField())
    source_url = serializers.CharField(allow_null=True)
    reviewed_on = serializers.DateField(allow_null=True)
    fallback_line = FallbackLineSerializer(allow_null=True)
    tasks = TaskSerializer(many=True)


class PlanListItemSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    assessment_id = serializers.UUIDField()
    revision = serializers.IntegerField(help_text="Increases with every edit.")
    subject_label = serializers.CharField(allow_null=True)
    title = serializers.CharField(allow_blank=True, help_text="Empty until the plan is ready.")
    county = serializers.ChoiceField(COUNTIES)
    is_veteran = serializers.BooleanField()
    status = serializers.ChoiceField(PlanStatus.choices)
    planner = serializers.ChoiceField(Planner.choices)
    generation_stage = serializers.ChoiceField(GenerationStage.choices)
    failure_code = serializers.ChoiceField(FailureCode.choices, allow_null=True)
    created_at = serializers.DateTimeField()
    percent_done = serializers.IntegerField()
    step_count = serializers.IntegerField()
    open_step_due_dates = serializers.ListField(
        child=serializers.DateField(), help_text="One date for each open step, ascending."
    )


class PlanSerializer(PlanListItemSerializer):
    summary = serializers.CharField(allow_blank=True)
    subject_type = serializers.ChoiceField(SubjectType.choices)
    transition_type = serializers.ChoiceField(TransitionType.choices)
    release_date = serializers.DateField()
    steps = StepSerializer(many=True, help_text="Sorted by `order`.")
    resources = ResourceSerializer(many=True, help_text="Those that the steps link.")


def _build_due_date_field(*, required: bool) -> serializers.DateField:
    validators = [MinValueValidator(limits.MIN_DUE_DATE), MaxValueValidator(limits.MAX_DUE_DATE)]
    return serializers.DateField(required=required, validators=validators)


class EditSerializer(CamelCaseSerializer):
    edited_at = TimestampField(
        required=False, help_text="For each field the later edit wins. The default is now."
    )


class PlanEditSerializer(EditSerializer):
    title = serializers.CharField(max_length=limits.MAX_PLAN_TITLE_LENGTH, required=False)
    status = serializers.ChoiceField(EDITABLE_PLAN_STATUSES, required=False)


class StepEditSerializer(EditSerializer):
    done = serializers.BooleanField(required=False)
    due_date = _build_due_date_field(required=False)
    notes = serializers.CharField(
        max_length=limits.MAX_NOTES_LENGTH, allow_blank=True, trim_whitespace=False, required=False
    )
    resource_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_STEP_RESOURCE_COUNT, required=False
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "resource_ids" in attrs:
            attrs["resource_ids"] = list(dict.fromkeys(map(str, attrs["resource_ids"])))
        return attrs


class TaskEditSerializer(EditSerializer):
    done = serializers.BooleanField(required=False)
    due_date = _build_due_date_field(required=False)


class CreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(
        default=uuid.uuid4, help_text="A repeated request with the same id adds nothing."
    )
    title = serializers.CharField(max_length=limits.MAX_TITLE_LENGTH)


class StepCreateSerializer(CreateSerializer):
    description = serializers.CharField(
        max_length=limits.MAX_DESCRIPTION_LENGTH, allow_blank=True, required=False
    )
    category = serializers.ChoiceField(Category.choices)
    due_date = _build_due_date_field(required=True)


class TaskCreateSerializer(CreateSerializer):
    due_date = _build_due_date_field(required=False)


def _validate_release_date(release_date: date) -> None:
    today = timezone.localdate()
    if message := find_release_date_range_error(release_date=release_date, today=today):
        raise serializers.ValidationError(message)


class RescheduleSerializer(CamelCaseSerializer):
    release_date = serializers.DateField(validators=[_validate_release_date])
