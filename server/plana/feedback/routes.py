from plana.auth.access import allow_anonymous, require_permission
from plana.auth.caller import get_caller
from plana.auth.models import ClientType
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.feedback.answers import answer_case, decline_case, lock_linked_request, lock_received_request, record_answer
from plana.feedback.links import load_link_preview
from plana.feedback.listing import load_answers, load_inbox, load_pending_requests, load_unrouted_requests
from plana.feedback.reassignment import load_reassigned_cases, reassign_case, reset_case_attending, route_request
from plana.feedback.routing import override_attending
from plana.feedback.schemas import (
    AnswerBody,
    AnswerLinkHeader,
    CasePath,
    FeedbackRequestPath,
    FeedbackSwitchBody,
    InboxPage,
    LinkedRequest,
    PendingRequestPage,
    ReassignedCasePage,
    ReassignedCaseQuery,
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
    override_attending(clock, request.case_id, member_id=None)


@blueprint.post("/supervised-cases/<id>/answer", responses={204: None})
@require_permission(Permission.ANSWER_FEEDBACK)
def answer_supervised_case(path: CasePath, body: AnswerBody) -> None:
    """Give feedback on a case that is attached to the caller. Without a request, feedback must be on."""
    caller = get_caller()
    answer_case(caller.active_membership, path.id, body, caller.auth_session.client)


@blueprint.post("/supervised-cases/<id>/decline", responses={204: None})
@require_permission(Permission.ANSWER_FEEDBACK)
def decline_supervised_case(path: CasePath) -> None:
    """Detach a case from the caller ("Not my case"), unless the caller has rated it."""
    decline_case(get_caller().active_membership, path.id)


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
    override_attending(clock, request.case_id, member_id=None)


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


@blueprint.get("/feedback/pending", responses={200: PendingRequestPage})
@require_permission(Permission.VIEW_PROGRAM)
def list_pending_requests(query: CaseCursorQuery) -> PendingRequestPage:
    """List the requests that wait for their recipient's answer, without their notes."""
    return load_pending_requests(get_caller().program.id, query.cursor)


@blueprint.get("/reassigned-cases", responses={200: ReassignedCasePage})
@require_permission(Permission.VIEW_PROGRAM)
def list_reassigned_cases(query: ReassignedCaseQuery) -> ReassignedCasePage:
    """List the cases that were routed or returned individually and have no open request."""
    return load_reassigned_cases(get_caller().program.id, query)


@blueprint.put("/reassigned-cases/<id>", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def update_case_assignment(path: CasePath, body: RoutingBody) -> None:
    """Attach a routed or returned case to a faculty member."""
    reassign_case(get_caller().program.id, path.id, body.member_id)


@blueprint.delete("/reassigned-cases/<id>", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def delete_case_assignment(path: CasePath) -> None:
    """Let a routed or returned case follow its typed attending name again."""
    reset_case_attending(get_caller().program.id, path.id)


@blueprint.put("/feedback/switch", responses={204: None})
@require_permission(Permission.TOGGLE_FEEDBACK)
def set_feedback_switch(body: FeedbackSwitchBody) -> None:
    """Turn new requests on or off. Open requests can still be answered."""
    switch_feedback(get_caller().program, body.feedback_enabled)
