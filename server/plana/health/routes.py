from sqlalchemy import select

from plana.auth.access import allow_anonymous
from plana.core.blueprint import create_blueprint
from plana.core.database import db

blueprint = create_blueprint("health")


@blueprint.get("/health", responses={204: None})
@allow_anonymous
def check_health() -> None:
    """Answer 204 while the database answers."""
    db.session.execute(select(1))
