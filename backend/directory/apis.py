from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from directory.search.selectors import search_resources
from directory.selectors import (
    ResourceFilters,
    get_resources_json,
    list_data_credits,
    list_resources,
)
from directory.serializers import (
    DataCreditSerializer,
    ProblemReportSerializer,
    ResourceFilterSerializer,
    ResourceSerializer,
)
from directory.services import report_problem
from directory.throttles import ProblemReportThrottle


class ResourceListApi(APIView):
    @extend_schema(
        operation_id="listResources",
        parameters=[ResourceFilterSerializer],
        responses=ResourceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Active resources, the most useful type first."""
        parameters = ResourceFilterSerializer.parse_data(request.query_params)
        text = parameters.pop("q", "")
        filters = ResourceFilters(**parameters)
        if text:
            return Response(search_resources(text=text, filters=filters))
        return Response(list_resources(filters=filters))


class ResourceDetailApi(APIView):
    @extend_schema(operation_id="getResource", responses=ResourceSerializer)
    def get(self, request: Request, resource_id: UUID) -> Response:
        """An inactive resource is returned too, because a plan may still link to it."""
        resources = get_resources_json(resource_ids=[resource_id])
        if not resources:
            raise Http404
        return Response(resources[0])


class ProblemReportApi(APIView):
    throttle_classes = (ProblemReportThrottle,)

    @extend_schema(
        operation_id="reportResourceProblem", request=ProblemReportSerializer, responses={204: None}
    )
    def post(self, request: Request, resource_id: UUID) -> Response:
        """The report does not record who sent it."""
        report_problem(resource_id=resource_id, **ProblemReportSerializer.parse_data(request.data))
        return Response(status=204)


class DataCreditListApi(APIView):
    @extend_schema(operation_id="listDataCredits", responses=DataCreditSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(DataCreditSerializer(list_data_credits(), many=True).data)
