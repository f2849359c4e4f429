from rest_framework import serializers

from accounts.models import Role
from core.counties import COUNTIES
from core.serializers import CamelCaseSerializer
from plans.models import Planner


class ProfileSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    role = serializers.ChoiceField(Role.choices, allow_null=True)
    county = serializers.ChoiceField(COUNTIES, allow_null=True)
    is_veteran = serializers.BooleanField()
    active_plan_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()
    plans_this_month = serializers.IntegerField()
    monthly_plan_limit = serializers.IntegerField()
    quota_month = serializers.CharField()
    planner = serializers.ChoiceField(Planner.choices, help_text="Makes the next plan.")


class ProfileUpdateSerializer(CamelCaseSerializer):
    """An omitted field is left unchanged."""

    role = serializers.ChoiceField(Role.choices, required=False)
    county = serializers.ChoiceField(COUNTIES, required=False)
    is_veteran = serializers.BooleanField(required=False)
    active_plan_id = serializers.UUIDField(required=False, allow_null=True)


class AccountDeletionSerializer(CamelCaseSerializer):
    deleted = serializers.BooleanField()
