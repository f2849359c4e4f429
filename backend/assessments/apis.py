from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from assessments.serializers import DraftSaveSerializer, DraftSerializer
from assessments.services import delete_draft, save_draft


class DraftListApi(APIView):
    @extend_schema(operation_id="listDrafts", responses=DraftSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The user's drafts, most recently changed first."""
        drafts = get_user(request).drafts.order_by("-updated_at", "id")
        return Response(DraftSerializer(drafts, many=True).data)


class DraftApi(APIView):
    @extend_schema(operation_id="saveDraft", request=DraftSaveSerializer, responses=DraftSerializer)
    def put(self, request: Request, draft_id: UUID) -> Response:
        """Creates or replaces a draft, and returns the version with the later `updatedAt`.

        409 `draft_submitted` if it has a ready plan; 409 `draft_limit_reached` at 50 open drafts.
        """
        fields = DraftSaveSerializer.parse_data(request.data)
        draft = save_draft(user=get_user(request), draft_id=draft_id, **fields)
        return Response(DraftSerializer(draft).data)

    @extend_schema(operation_id="deleteDraft", responses={204: None})
    def delete(self, request: Request, draft_id: UUID) -> Response:
        """Also deletes its failed or generating plan. 409 `draft_submitted` if it is ready."""
        delete_draft(user=get_user(request), draft_id=draft_id)
        return Response(status=204)
