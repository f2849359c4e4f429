from rest_framework.throttling import UserRateThrottle


class ProblemReportThrottle(UserRateThrottle):
    scope = "problem_report"
