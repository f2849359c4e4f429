from django.urls import path

from assessments import apis

urlpatterns = [
    path("drafts", apis.DraftListApi.as_view()),
    path("drafts/<uuid:draft_id>", apis.DraftApi.as_view()),
]
