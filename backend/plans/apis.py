from uuid import UUID

from django.utils.cache import set_response_etag
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from plans import edits, services
from plans.selectors import get_plan, list_plans
from plans.serializers import (
    PlanEditSerializer,
    PlanListItemSerializer,
    PlanSerializer,
    RescheduleSerializer,
    StepCreateSerializer,
    StepEditSerializer,
    TaskCreateSerializer,
    TaskEditSerializer,
)


def _build_plan_response(request: Request, plan_id: UUID, *, status: int = 200) -> Response:
    """Return the whole plan with its ETag, so that a refetch after a write returns 304."""
    response = Response(get_plan(user=get_user(request), plan_id=plan_id), status=status)
    response.add_post_render_callback(set_response_etag)
    return response


class PlanListApi(APIView):
    @extend_schema(operation_id="listPlans", responses=PlanListItemSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The user's plans, newest first."""
        return Response(list_plans(user=get_user(request)))


class PlanApi(APIView):
    @extend_schema(operation_id="getPlan", responses=PlanSerializer)
    def get(self, request: Request, plan_id: UUID) -> Response:
        return _build_plan_response(request, plan_id)

    @extend_schema(operation_id="editPlan", request=PlanEditSerializer, responses=PlanSerializer)
    def patch(self, request: Request, plan_id: UUID) -> Response:
        """409 `plan_not_ready` if the plan is generating or failed."""
        changes = PlanEditSerializer.parse_data(request.data)
        edits.edit_plan(user=get_user(request), plan_id=plan_id, **changes)
        return _build_plan_response(request, plan_id)

    @extend_schema(operation_id="deletePlan", responses={204: None})
    def delete(self, request: Request, plan_id: UUID) -> Response:
        """Also deletes its assessment. The monthly quota is not refunded."""
        services.delete_plan(user=get_user(request), plan_id=plan_id)
        return Response(status=204)


class RescheduleApi(APIView):
    @extend_schema(
        operation_id="reschedulePlan", request=RescheduleSerializer, responses=PlanSerializer
    )
    def post(self, request: Request, plan_id: UUID) -> Response:
        """Recomputes the open dates from a new release date. Uses no quota."""
        fields = RescheduleSerializer.parse_data(request.data)
        services.change_release_date(user=get_user(request), plan_id=plan_id, **fields)
        return _build_plan_response(request, plan_id)


class StepListApi(APIView):
    @extend_schema(
        operation_id="addStep", request=StepCreateSerializer, responses={201: PlanSerializer}
    )
    def post(self, request: Request, plan_id: UUID) -> Response:
        """The due date decides the phase. 409 `step_limit_reached` at 80 steps."""
        fields = StepCreateSerializer.parse_data(request.data)
        services.add_step(user=get_user(request), plan_id=plan_id, **fields)
        return _build_plan_response(request, plan_id, status=201)


class StepApi(APIView):
    @extend_schema(operation_id="editStep", request=StepEditSerializer, responses=PlanSerializer)
    def patch(self, request: Request, step_id: UUID) -> Response:
        """A new due date moves the step's open tasks by as many days."""
        changes = StepEditSerializer.parse_data(request.data)
        plan_id = edits.edit_step(user=get_user(request), step_id=step_id, **changes)
        return _build_plan_response(request, plan_id)

    @extend_schema(operation_id="deleteStep", responses={200: PlanSerializer})
    def delete(self, request: Request, step_id: UUID) -> Response:
        plan_id = services.delete_step(user=get_user(request), step_id=step_id)
        return _build_plan_response(request, plan_id)


class TaskListApi(APIView):
    @extend_schema(
        operation_id="addTask", request=TaskCreateSerializer, responses={201: PlanSerializer}
    )
    def post(self, request: Request, step_id: UUID) -> Response:
        """Reopens the step. The default due date is the step's, or today if that has passed.

        409 `task_limit_reached` at 20 tasks.
        """
        fields = TaskCreateSerializer.parse_data(request.data)
        plan_id = services.add_task(user=get_user(request), step_id=step_id, **fields)
        return _build_plan_response(request, plan_id, status=201)


class TaskApi(APIView):
    @extend_schema(operation_id="editTask", request=TaskEditSerializer, responses=PlanSerializer)
    def patch(self, request: Request, task_id: UUID) -> Response:
        """Ticking a step's last open task ticks the step. Unticking a task unticks it."""
        changes = TaskEditSerializer.parse_data(request.data)
        plan_id = edits.edit_task(user=get_user(request), task_id=task_id, **changes)
        return _build_plan_response(request, plan_id)
