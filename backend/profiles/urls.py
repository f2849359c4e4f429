from django.urls import path

from profiles import apis

urlpatterns = [
    path("profile", apis.ProfileApi.as_view()),
    path("account", apis.AccountApi.as_view()),
    path("account/export", apis.AccountExportApi.as_view()),
]
