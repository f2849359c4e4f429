from django.urls import path

from generation import apis

urlpatterns = [
    path("plans/generate", apis.GeneratePlanApi.as_view()),
]
