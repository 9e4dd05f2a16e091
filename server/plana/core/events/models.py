from plana.core.database import Entity


class CommittedEvent(Entity):
    """The id of an event whose change this database holds. A restored backup lacks the ids of later events."""

    __tablename__ = "committed_events"
