"""Answers one message. No database connection is held while the model generates its reply."""

from datetime import date

from fastapi.concurrency import run_in_threadpool

from tsela.advisor.prompt import Prompt, build_prompt
from tsela.advisor.quota import Caller, charge_message, refund_message
from tsela.advisor.record_facts import truncate_text
from tsela.advisor.retrieval import retrieve_records
from tsela.advisor.schemas import MAX_REPLY_LENGTH, AdvisorRequest, AdvisorResponse
from tsela.context import AppContext
from tsela.errors import ApiError, ErrorCode


async def answer_message(
    context: AppContext, caller: Caller, request: AdvisorRequest
) -> AdvisorResponse:
    model = context.adapters.advisor_model
    if model is None:
        raise ApiError(503, ErrorCode.ADVISOR_UNAVAILABLE, "ADVISOR_BASE_URL is not set")

    charge = await run_in_threadpool(charge_message, context, caller)
    try:
        prompt = await run_in_threadpool(prepare_prompt, context, request, charge.quota_date)
        reply = await model.generate_reply(prompt.messages)
        return AdvisorResponse(
            reply=truncate_text(reply, MAX_REPLY_LENGTH),
            references=prompt.references,
            remaining_messages=charge.remaining_messages,
        )
    except Exception:
        await run_in_threadpool(refund_message, context, charge)
        raise


def prepare_prompt(context: AppContext, request: AdvisorRequest, today: date) -> Prompt:
    with context.session_factory() as session:
        records = retrieve_records(session, request, today)
    return build_prompt(request, records, today, context.settings.advisor_max_prompt_bytes)
