from rest_framework import serializers

from core.categories import Category
from core.counties import COUNTIES
from core.serializers import CamelCaseSerializer
from directory.models import ReportReason
from directory.resource_types import RESOURCE_TYPES

MAX_QUERY_LENGTH = 100


class ResourceSerializer(CamelCaseSerializer):
    """A directory listing. An unknown value is null."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    resource_type = serializers.ChoiceField(sorted(RESOURCE_TYPES))
    type_label = serializers.CharField()
    type_icon = serializers.CharField(help_text="A Material Design Icons name.")
    type_rank = serializers.IntegerField(help_text="0 is the most useful type.")
    categories = serializers.ListField(child=serializers.ChoiceField(Category.choices))
    description = serializers.CharField()
    county = serializers.ChoiceField(
        COUNTIES, allow_null=True, help_text="Where it is located; null if phone-only."
    )
    service_counties = serializers.ListField(child=serializers.ChoiceField(COUNTIES))
    is_statewide = serializers.BooleanField()
    address = serializers.CharField(allow_null=True, help_text="Null without a street.")
    city = serializers.CharField(allow_null=True)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    phone = serializers.CharField(allow_null=True)
    website = serializers.CharField(allow_null=True)
    hours = serializers.CharField(allow_null=True)
    eligibility = serializers.CharField(allow_null=True)
    veteran_focused = serializers.BooleanField()
    verified_at = serializers.DateField(allow_null=True)
    is_staff_verified = serializers.BooleanField(help_text="verifiedAt is a staff check.")
    source = serializers.CharField(allow_null=True, help_text="The publisher of the data.")  # type: ignore[assignment]
    active = serializers.BooleanField()
    relevance = serializers.IntegerField(
        required=False, help_text="In search results only; a higher value is a better match."
    )


class ResourceFilterSerializer(CamelCaseSerializer):
    county = serializers.ChoiceField(COUNTIES, required=False, allow_blank=True)
    category = serializers.ChoiceField(Category.choices, required=False, allow_blank=True)
    q = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_QUERY_LENGTH,
        help_text="Search text. Only the best matches are returned, best first.",
    )
    veteran = serializers.BooleanField(
        required=False, help_text="True keeps only veteran-focused resources."
    )
    include_service_area = serializers.BooleanField(
        required=False,
        help_text="True adds resources based elsewhere that serve the county. A search for a "
        "regional service that the county lacks also gets the nearest ones in other counties.",
    )


class ProblemReportSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(ReportReason.choices)


class DataCreditSerializer(CamelCaseSerializer):
    publisher = serializers.CharField()
    url = serializers.CharField()
    attributions = serializers.ListField(
        child=serializers.CharField(), help_text="Credit lines that the terms require."
    )
