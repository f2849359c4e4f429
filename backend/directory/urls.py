from django.urls import path

from directory import apis

urlpatterns = [
    path("resources", apis.ResourceListApi.as_view()),
    path("resources/credits", apis.DataCreditListApi.as_view()),
    path("resources/<uuid:resource_id>", apis.ResourceDetailApi.as_view()),
    path("resources/<uuid:resource_id>/reports", apis.ProblemReportApi.as_view()),
]
