from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Account(SQLModel, table=True):
    """A password account has `password_hash`; a platform account has `provider_subject`."""

    uid: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str | None = None
    # "apple:<sub>" or "google:<sub>".
    provider_subject: str | None = Field(default=None, unique=True)
    # Tokens carry this number, so incrementing it invalidates all of them.
    token_version: int = 0
