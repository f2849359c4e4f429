from tests.assessments.drafts import create_draft


def post_generate(client, draft_id):
    return client.post("/plans/generate", {"assessmentId": draft_id})


def generate_plan(client, subject_label="", **answers):
    """Submit a complete draft and return the plan's list item."""
    return post_generate(client, create_draft(client, subject_label, **answers)).json()


def get_plan(client, plan):
    return client.get(f"/plans/{plan['id']}").json()


def get_used_quota(client):
    return client.get("/profile").json()["plansThisMonth"]
