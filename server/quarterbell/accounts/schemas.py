from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from quarterbell.core.schemas import ApiModel


def _normalize_email(address: str) -> str:
    # The email package decodes RFC 2047 encoded words in the To header, even into line breaks.
    if "=?" in address:
        raise ValueError('The email address must not contain "=?"')
    validated = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(_normalize_email),
    Field(json_schema_extra={"format": "email"}),
]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class User(ApiModel):
    id: UUID
    email: str
    premium: bool
    premium_expires_at: datetime | None = Field(description="Null unless `premium` is true.")


class SignIn(ApiModel):
    token: str
    user: User
