"""A requester's address is verified, and the director's is not, so only the admin's approval mails the director."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import joinedload

from plana.core.database import db
from plana.core.errors import NotFoundError
from plana.core.mail.queue import MailContent, MailLink, queue_mail
from plana.core.website_urls import build_website_url
from plana.directory.users import User, lock_user
from plana.enrollment.admin_programs.lifecycle import create_program_with_director
from plana.enrollment.admin_programs.schemas import NewProgramBody
from plana.enrollment.program_requests.models import ProgramRequest
from plana.enrollment.program_requests.schemas import OpenProgramRequestList
from plana.enrollment.programs.search import check_program_name


def list_requests(*conditions: ColumnElement[bool]) -> OpenProgramRequestList:
    query = select(ProgramRequest).options(joinedload(ProgramRequest.user)).order_by(ProgramRequest.created_at)
    return OpenProgramRequestList(items=db.session.scalars(query.where(*conditions)).all())


def cancel_request(user: User) -> None:
    db.session.execute(delete(ProgramRequest).filter_by(user_id=user.id))


def replace_request(user: User, body: NewProgramBody) -> None:
    check_program_name(body.name)
    lock_user(user.id)
    cancel_request(user)
    db.session.add(ProgramRequest(user_id=user.id, **body.model_dump(by_alias=False)))


def close_request(request_id: UUID) -> User:
    """Delete the request, and return its user."""
    user_id = db.session.scalar(delete(ProgramRequest).filter_by(id=request_id).returning(ProgramRequest.user_id))
    if user_id is None:
        raise NotFoundError("This request has already been answered or canceled.")
    return db.session.get_one(User, user_id)


def approve_request(request_id: UUID, body: NewProgramBody, admin: User) -> None:
    """A requester who is the director gets the invitation as their answer."""
    requester = close_request(request_id)
    create_program_with_director(body, admin)
    if requester.email != body.director_email:
        content = MailContent(
            subject=f"{body.name} is now on Plana",
            paragraphs=[
                f"We added {body.name} and invited {body.director_name} to direct it. You can now ask to join."
            ],
            button=MailLink("Find your program", build_website_url("join")),
        )
        queue_mail(requester.email, content, requester.id)


def decline_request(request_id: UUID) -> None:
    requester = close_request(request_id)
    content = MailContent(
        subject="We couldn’t add your program",
        paragraphs=[
            "The Plana team didn’t add the program that you asked for. It may be listed under another name, so search "
            "again or check with your program director."
        ],
        button=MailLink("Find your program", build_website_url("join")),
    )
    queue_mail(requester.email, content, requester.id)
