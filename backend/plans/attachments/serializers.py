from uuid import uuid4

from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class AttachmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    byte_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class AttachmentUploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(default=uuid4, help_text="Makes a retry safe.")
    file = serializers.FileField(allow_empty_file=True, help_text="A JPEG, PNG or WebP image.")
