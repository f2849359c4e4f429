from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class GeneratePlanSerializer(CamelCaseSerializer):
    assessment_id = serializers.UUIDField()
