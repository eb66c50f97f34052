"""The database tables. Importing this package registers all of them in SQLModel.metadata."""

from app.models.account import Account
from app.models.revoked_session import RevokedSession

__all__ = ["Account", "RevokedSession"]
