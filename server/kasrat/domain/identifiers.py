"""Normalization of the phone number or e-mail address that a user signs in with."""

from dataclasses import dataclass

import phonenumbers
from email_validator import validate_email
from phonenumbers import PhoneNumberFormat, PhoneNumberType

DEFAULT_PHONE_REGION = "IN"
MOBILE_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


@dataclass(frozen=True)
class Identifier:
    value: str
    is_phone: bool


def parse_identifier(text: str) -> Identifier:
    """Return a lower-case e-mail address or an E.164 mobile number, or raise ValueError."""
    if "@" in text:
        address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
        return Identifier(address.normalized.lower(), is_phone=False)
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("identifier is not a phone number") from error
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise ValueError("identifier is not a mobile number")
    return Identifier(phonenumbers.format_number(number, PhoneNumberFormat.E164), is_phone=True)
