from django.urls import path

from plans import apis
from plans.attachments.apis import AttachmentApi, AttachmentListApi

urlpatterns = [
    path("plans", apis.PlanListApi.as_view()),
    path("plans/<uuid:plan_id>", apis.PlanApi.as_view()),
    path("plans/<uuid:plan_id>/reschedule", apis.RescheduleApi.as_view()),
    path("plans/<uuid:plan_id>/steps", apis.StepListApi.as_view()),
    path("steps/<uuid:step_id>", apis.StepApi.as_view()),
    path("steps/<uuid:step_id>/tasks", apis.TaskListApi.as_view()),
    path("steps/<uuid:step_id>/attachments", AttachmentListApi.as_view()),
    path("attachments/<uuid:attachment_id>", AttachmentApi.as_view()),
    path("tasks/<uuid:task_id>", apis.TaskApi.as_view()),
]
