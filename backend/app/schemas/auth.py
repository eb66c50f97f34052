"""Requests and responses of the /auth and /account routes."""

import unicodedata
from typing import Annotated, Literal
from uuid import UUID

import regex
from pydantic import AfterValidator, BaseModel, BeforeValidator, EmailStr, Field, StringConstraints

from app.schemas.base import CamelModel, Lang

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 8192
RESET_CODE_LENGTH = 6


def normalize_typed_text(value: object) -> object:
    """Give full-width and decomposed characters their standard form, before any length check."""
    return unicodedata.normalize("NFKC", value) if isinstance(value, str) else value


def normalize_email(value: object) -> object:
    """Pasted text can include invisible format characters, such as U+200B."""
    text = normalize_typed_text(value)
    return regex.sub(r"\p{Cf}", "", text) if isinstance(text, str) else text


def normalize_reset_code(value: object) -> object:
    text = normalize_typed_text(value)
    return regex.sub(r"[\s\p{Cf}-]", "", text) if isinstance(text, str) else text


Provider = Literal["apple", "google"]
Email = Annotated[EmailStr, BeforeValidator(normalize_email), AfterValidator(str.lower)]
Password = Annotated[
    str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), BeforeValidator(normalize_typed_text)
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_typed_text),
]
Token = Annotated[str, StringConstraints(max_length=MAX_TOKEN_LENGTH)]
ResetCode = Annotated[
    str,
    StringConstraints(pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$"),
    BeforeValidator(normalize_reset_code),
]


class SignupRequest(CamelModel):
    email: Email
    password: NewPassword


class LoginForm(BaseModel):
    """OAuth2's password grant, whose other fields are ignored."""

    username: Email
    password: Password


class RefreshRequest(CamelModel):
    refresh_token: Token


class PlatformSignInRequest(CamelModel):
    provider: Provider
    identity_token: Token


class ResetCodeRequest(CamelModel):
    email: Email
    lang: Lang = Field(description="The language of the mail.")


class PasswordResetRequest(SignupRequest):
    code: ResetCode = Field(description="The six digits from the mail.")


class TokenResponse(BaseModel):
    """OAuth2 fixes these field names."""

    access_token: str
    refresh_token: str
    token_type: Literal["bearer"]


class AccountResponse(CamelModel):
    uid: UUID
    email: str


class AccountStatusRequest(CamelModel):
    uid: UUID


class AccountStatusResponse(CamelModel):
    is_deleted: bool
