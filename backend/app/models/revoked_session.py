from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel


class RevokedSession(SQLModel, table=True):
    """The random id of a signed-out session, which no column links to an account.

    It is in PostgreSQL because a restart of Redis would make the session's tokens valid again.
    """

    __tablename__ = "revoked_session"

    session_id: UUID = Field(primary_key=True)
    expires_at: datetime = Field(sa_type=DateTime(timezone=True), index=True)
