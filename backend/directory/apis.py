from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from directory.selectors import get_resources_json
from directory.serializers import ResourceSerializer


class ResourceDetailApi(APIView):
    @extend_schema(operation_id="getResource", responses=ResourceSerializer)
    def get(self, request: Request, resource_id: UUID) -> Response:
        """An inactive resource is returned too, because a plan may still link to it."""
        resources = get_resources_json(resource_ids=[resource_id])
        if not resources:
            raise Http404
        return Response(resources[0])
