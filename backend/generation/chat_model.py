"""The PlanModel that makes one call to an OpenAI-compatible chat endpoint."""

import asyncio
from dataclasses import dataclass, field

import httpx2
import openai
from pydantic import BaseModel, Field, ValidationError

from generation.blueprint import TokenUsage
from generation.errors import GenerationError
from generation.plan_model import PlanProposal, PlanReply, PlanRequest, parse_reply
from generation.prompt import Prompt, build_prompt
from plans.models import FailureCode, Planner

MAX_REPLY_TOKEN_COUNT = 2000
MAX_RESPONSE_BYTE_COUNT = 1_000_000
# A server that reports less than this share of the estimated prompt size has truncated it.
MIN_REPORTED_PROMPT_SHARE = 0.65
# The client rejects an empty key, and reads OPENAI_API_KEY when given none.
PLACEHOLDER_API_KEY = "unused"
# Shared between calls, because each new context parses the whole CA bundle.
SSL_CONTEXT = httpx2.create_ssl_context()
STATUS_FAILURE_CODES = {
    401: FailureCode.MODEL_UNAUTHORIZED,
    403: FailureCode.MODEL_UNAUTHORIZED,
    429: FailureCode.MODEL_RATE_LIMITED,
}


# The client does not validate a response body, so these classes do.
class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Usage(BaseModel):
    prompt_tokens: int = 0
    completion_tokens: int = 0


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)
    usage: Usage | None = None


@dataclass(kw_only=True)
class ChatPlanModel:
    base_url: str
    model_name: str
    api_key: str = field(repr=False)
    max_prompt_token_count: int
    planner: Planner = field(default=Planner.CHAT, init=False)

    def propose_plan(self, request: PlanRequest, *, timeout_seconds: float) -> PlanProposal:
        prompt = build_prompt(request, max_token_count=self.max_prompt_token_count)
        # Each client error can quote the prompt or the reply, so none is chained.
        try:
            body = asyncio.run(self._fetch_completion(prompt, timeout_seconds))
            completion = Completion.model_validate_json(body)
        except TimeoutError:
            raise GenerationError(FailureCode.TIMEOUT) from None
        except openai.APIStatusError as error:
            code = STATUS_FAILURE_CODES.get(error.status_code, FailureCode.MODEL_ERROR)
            raise GenerationError(code) from None
        except (openai.APIConnectionError, httpx2.RequestError):
            raise GenerationError(FailureCode.MODEL_UNREACHABLE) from None
        except ValidationError:
            raise GenerationError(FailureCode.INVALID_REPLY) from None
        return read_proposal(completion, prompt)

    async def _fetch_completion(self, prompt: Prompt, timeout_seconds: float) -> bytes:
        # The client's own timeout applies to each read, so a slow stream would exceed it.
        async with (
            asyncio.timeout(timeout_seconds),
            openai.AsyncOpenAI(
                base_url=self.base_url,
                api_key=self.api_key or PLACEHOLDER_API_KEY,
                max_retries=0,
                timeout=None,
                # A redirect would send the answers to a host that the operator did not choose.
                http_client=openai.DefaultAsyncHttpxClient(
                    follow_redirects=False, verify=SSL_CONTEXT
                ),
            ) as client,
            client.chat.completions.with_streaming_response.create(
                model=self.model_name,
                messages=[
                    {"role": "system", "content": prompt.system_message},
                    {"role": "user", "content": prompt.user_message},
                ],
                response_format={
                    "type": "json_schema",
                    "json_schema": {
                        "name": "plan",
                        "strict": True,
                        "schema": PlanReply.model_json_schema(),
                    },
                },
                max_tokens=MAX_REPLY_TOKEN_COUNT,
                temperature=0.2,
            ) as response,
        ):
            body = bytearray()
            async for chunk in response.iter_bytes():
                body += chunk
                if len(body) > MAX_RESPONSE_BYTE_COUNT:
                    raise GenerationError(FailureCode.INVALID_REPLY)
            return bytes(body)


def read_proposal(completion: Completion, prompt: Prompt) -> PlanProposal:
    choice = completion.choices[0]
    usage = completion.usage or Usage()
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise GenerationError(FailureCode.REFUSAL)
    if choice.finish_reason == "length":
        raise GenerationError(FailureCode.TRUNCATED_REPLY)
    if 0 < usage.prompt_tokens < MIN_REPORTED_PROMPT_SHARE * prompt.estimated_token_count:
        raise GenerationError(FailureCode.TRUNCATED_PROMPT)

    # A reasoning model can put a <think> block before its answer.
    content = (choice.message.content or "").rpartition("</think>")[2].strip()
    if not content:
        raise GenerationError(FailureCode.EMPTY_REPLY)
    token_usage = TokenUsage(
        prompt_token_count=usage.prompt_tokens, reply_token_count=usage.completion_tokens
    )
    return PlanProposal(
        reply=parse_reply(content), token_usage=token_usage if completion.usage else None
    )
