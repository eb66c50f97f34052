"""Requests and responses of the /auth and /account routes."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel, EmailStr, Field

from app.schemas.base import CamelModel, Lang

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


class SignupRequest(CamelModel):
    email: EmailStr
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class RefreshRequest(CamelModel):
    refresh_token: str


class PlatformSignInRequest(CamelModel):
    provider: Literal["apple", "google"]
    identity_token: str


class ResetCodeRequest(CamelModel):
    email: EmailStr
    lang: Lang = Field(description="The language of the mail.")


class PasswordResetRequest(SignupRequest):
    code: str = Field(description="The six digits from the mail.")


class TokenResponse(BaseModel):
    """OAuth2 fixes these field names."""

    access_token: str
    refresh_token: str
    token_type: Literal["bearer"]


class AccountResponse(CamelModel):
    uid: UUID
    email: str
