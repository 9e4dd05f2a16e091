from plana.auth.access import allow_anonymous, require_permission
from plana.auth.caller import get_caller
from plana.auth.models import ClientType
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.feedback.answers import (
    lock_linked_request,
    lock_received_request,
    override_attending,
    record_answer,
    route_request,
)
from plana.feedback.links import load_link_preview
from plana.feedback.listing import load_answers, load_inbox, load_unrouted_requests
from plana.feedback.review import load_review_page, load_review_summary, load_reviewed_fellows
from plana.feedback.schemas import (
    AnswerBody,
    AnswerLinkHeader,
    FeedbackRequestPath,
    FeedbackSwitchBody,
    InboxPage,
    LinkedRequest,
    ReviewedFellowList,
    ReviewFilter,
    ReviewPageQuery,
    ReviewSummary,
    RoutingBody,
    SentRequestPage,
    UnroutedRequestPage,
)
from plana.feedback.switch import switch_feedback
from plana.logbook.cases.ordering import CaseCursorQuery

blueprint = create_blueprint("feedback")


@blueprint.get("/feedback/inbox", responses={200: InboxPage})
@require_permission(Permission.ANSWER_FEEDBACK)
def list_inbox_requests(query: CaseCursorQuery) -> InboxPage:
    """List the caller's pending requests, latest case first."""
    return load_inbox(get_caller().active_membership.id, query.cursor)


@blueprint.get("/feedback/answers", responses={200: SentRequestPage})
@require_permission(Permission.ANSWER_FEEDBACK)
def list_own_answers(query: CaseCursorQuery) -> SentRequestPage:
    """List the requests that the caller answered."""
    return load_answers(get_caller().active_membership.id, query.cursor)


@blueprint.post("/feedback/requests/<id>/answer", responses={204: None})
@require_permission(Permission.ANSWER_FEEDBACK)
def answer_feedback_request(path: FeedbackRequestPath, body: AnswerBody) -> None:
    """Answer a request that was sent to the caller. An answer is final."""
    caller = get_caller()
    clock, request = lock_received_request(caller.active_membership, path.id)
    record_answer(clock, request, body, caller.auth_session.client)


@blueprint.post("/feedback/requests/<id>/decline", responses={204: None})
@require_permission(Permission.ANSWER_FEEDBACK)
def decline_feedback_request(path: FeedbackRequestPath) -> None:
    """Detach the request's case from the caller ("Not my case"), which returns the request to the director."""
    clock, request = lock_received_request(get_caller().active_membership, path.id)
    override_attending(clock, request, member_id=None)


@blueprint.get("/feedback/link", responses={200: LinkedRequest})
@allow_anonymous
def get_linked_request(header: AnswerLinkHeader) -> LinkedRequest:
    """Return the pending request of an answer link."""
    return load_link_preview(header.token)


@blueprint.post("/feedback/link/answer", responses={204: None})
@allow_anonymous
def answer_linked_request(header: AnswerLinkHeader, body: AnswerBody) -> None:
    """Answer the request of an answer link as its recipient."""
    clock, request = lock_linked_request(header.token)
    record_answer(clock, request, body, ClientType.WEB)


@blueprint.post("/feedback/link/decline", responses={204: None})
@allow_anonymous
def decline_linked_request(header: AnswerLinkHeader) -> None:
    """Return the request of an answer link to the director."""
    clock, request = lock_linked_request(header.token)
    override_attending(clock, request, member_id=None)


@blueprint.get("/feedback/unrouted", responses={200: UnroutedRequestPage})
@require_permission(Permission.VIEW_PROGRAM)
def list_unrouted_requests(query: CaseCursorQuery) -> UnroutedRequestPage:
    """List the open requests that have no recipient, without their notes."""
    return load_unrouted_requests(get_caller().program.id, query.cursor)


@blueprint.post("/feedback/requests/<id>/route", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def route_feedback_request(path: FeedbackRequestPath, body: RoutingBody) -> None:
    """Attach the case of one open request to a faculty member."""
    route_request(get_caller().program.id, path.id, body.member_id)


@blueprint.get("/feedback/review", responses={200: SentRequestPage})
@require_permission(Permission.REVIEW_FEEDBACK)
def list_program_feedback(query: ReviewPageQuery) -> SentRequestPage:
    """List the program's pending and answered requests."""
    return load_review_page(get_caller().program.id, query)


@blueprint.get("/feedback/review/summary", responses={200: ReviewSummary})
@require_permission(Permission.REVIEW_FEEDBACK)
def get_feedback_summary(query: ReviewFilter) -> ReviewSummary:
    """Count answers by fellow, month and level, and requests by attending."""
    return load_review_summary(get_caller().program.id, query)


@blueprint.get("/feedback/review/fellows", responses={200: ReviewedFellowList})
@require_permission(Permission.REVIEW_FEEDBACK)
def list_reviewed_fellows() -> ReviewedFellowList:
    """List the fellows who have a pending or answered request."""
    return load_reviewed_fellows(get_caller().program.id)


@blueprint.put("/feedback/switch", responses={204: None})
@require_permission(Permission.TOGGLE_FEEDBACK)
def set_feedback_switch(body: FeedbackSwitchBody) -> None:
    """Turn new requests on or off. Open requests can still be answered."""
    switch_feedback(get_caller().program, body.feedback_enabled)
