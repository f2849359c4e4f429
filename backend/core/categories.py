from django.db import models


class Category(models.TextChoices):
    EMPLOYMENT = "employment", "Employment and job training"
    HOUSING = "housing", "Housing and shelter"
    HEALTH = "health", "Healthcare and mental health"
    EDUCATION = "education", "Education and GED"
    LEGAL = "legal", "Legal aid and expungement"
    RECOVERY = "recovery", "Substance abuse recovery"
    TRANSPORTATION = "transportation", "Transportation"
    FINANCIAL = "financial", "Financial literacy and credit building"
