from rest_framework import serializers

from assessments.answers import (
    BudgetLevel,
    IdDocument,
    PhoneAccess,
    ReleaseStatus,
    SubjectType,
    SupervisionType,
    TransitionType,
    TransportMode,
    YesNoUnknown,
)
from assessments.models import SECTION_COUNT, DraftStatus
from core.categories import Category
from core.counties import COUNTIES
from core.serializers import CamelCaseSerializer, TimestampField

MAX_SUBJECT_LABEL_LENGTH = 40
MAX_CONVICTION_TYPE_LENGTH = 200


class DraftAnswersSerializer(CamelCaseSerializer):
    """An unanswered question is omitted. Rules across answers apply when a plan is requested."""

    subject_type = serializers.ChoiceField(SubjectType.choices, required=False)
    transition_type = serializers.ChoiceField(TransitionType.choices, required=False)
    release_status = serializers.ChoiceField(ReleaseStatus.choices, required=False)
    release_date = serializers.DateField(required=False)
    county = serializers.ChoiceField(COUNTIES, required=False)
    needs = serializers.ListField(
        child=serializers.ChoiceField(Category.choices), max_length=len(Category), required=False
    )
    has_housing = serializers.ChoiceField(YesNoUnknown.choices, required=False)
    takes_medication = serializers.ChoiceField(YesNoUnknown.choices, required=False)
    has_children = serializers.ChoiceField(YesNoUnknown.choices, required=False)
    is_veteran = serializers.BooleanField(required=False)
    id_documents = serializers.ListField(
        child=serializers.ChoiceField(IdDocument.choices),
        max_length=len(IdDocument),
        required=False,
        help_text="An empty list means that the person holds none.",
    )
    conviction_type = serializers.CharField(
        max_length=MAX_CONVICTION_TYPE_LENGTH, allow_blank=True, required=False
    )
    supervision_type = serializers.ChoiceField(SupervisionType.choices, required=False)
    transport_mode = serializers.ChoiceField(TransportMode.choices, required=False)
    phone_access = serializers.ChoiceField(PhoneAccess.choices, required=False)
    budget_level = serializers.ChoiceField(BudgetLevel.choices, required=False)


class DraftSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    subject_label = serializers.CharField()
    section = serializers.IntegerField()
    answers = DraftAnswersSerializer()
    status = serializers.ChoiceField(
        DraftStatus.choices, help_text="`submitted` once a plan from this draft is ready."
    )
    updated_at = serializers.DateTimeField()


class DraftSaveSerializer(CamelCaseSerializer):
    subject_label = serializers.CharField(
        max_length=MAX_SUBJECT_LABEL_LENGTH, allow_blank=True, allow_null=True, required=False
    )
    section = serializers.IntegerField(min_value=1, max_value=SECTION_COUNT)
    answers = DraftAnswersSerializer()
    updated_at = TimestampField()
