from django.urls import path

from profiles import apis

urlpatterns = [
    path("profile", apis.ProfileApi.as_view()),
]
