from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from generation.serializers import GeneratePlanSerializer
from generation.services import request_plan
from generation.throttles import GeneratePlanThrottle
from plans.selectors import get_plan_list_item
from plans.serializers import PlanListItemSerializer


class GeneratePlanApi(APIView):
    throttle_classes = (GeneratePlanThrottle,)

    @extend_schema(
        operation_id="generatePlan",
        request=GeneratePlanSerializer,
        responses={202: PlanListItemSerializer},
    )
    def post(self, request: Request) -> Response:
        """Starts a plan. A repeated request returns the same plan, or retries a failed one.

        400 names the missing or inconsistent answers; 429 `quota_exceeded` at the monthly limit.
        """
        fields = GeneratePlanSerializer.parse_data(request.data)
        plan_id = request_plan(user=get_user(request), **fields)
        return Response(get_plan_list_item(plan_id=plan_id), status=202)
