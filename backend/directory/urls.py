from django.urls import path

from directory import apis

urlpatterns = [
    path("resources/<uuid:resource_id>", apis.ResourceDetailApi.as_view()),
]
