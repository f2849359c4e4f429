from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from plans.attachments.selectors import get_attachment_jpeg, list_step_attachments
from plans.attachments.serializers import AttachmentSerializer, AttachmentUploadSerializer
from plans.attachments.services import add_attachment, delete_attachment


class AttachmentListApi(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(operation_id="listAttachments", responses=AttachmentSerializer(many=True))
    def get(self, request: Request, step_id: UUID) -> Response:
        """The step's photos, oldest first."""
        attachments = list_step_attachments(user=get_user(request), step_id=step_id)
        return Response(AttachmentSerializer(attachments, many=True).data)

    @extend_schema(
        operation_id="addAttachment",
        request=AttachmentUploadSerializer,
        responses={201: AttachmentSerializer},
    )
    def post(self, request: Request, step_id: UUID) -> Response:
        """400 `not_an_image`; 413 `file_too_large` or `too_many_pixels`; 409
        `attachment_limit_reached` or `storage_limit_reached`."""
        fields = AttachmentUploadSerializer.parse_data(request.data)
        attachment = add_attachment(user=get_user(request), step_id=step_id, **fields)
        return Response(AttachmentSerializer(attachment).data, status=201)


class AttachmentApi(APIView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # Only errors pass through the JSON renderer, so `Accept: image/jpeg` must not be a 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getAttachment", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, attachment_id: UUID) -> HttpResponse:
        jpeg = get_attachment_jpeg(user=get_user(request), attachment_id=attachment_id)
        return HttpResponse(jpeg, content_type="image/jpeg")

    @extend_schema(operation_id="deleteAttachment", responses={204: None})
    def delete(self, request: Request, attachment_id: UUID) -> Response:
        delete_attachment(user=get_user(request), attachment_id=attachment_id)
        return Response(status=204)
