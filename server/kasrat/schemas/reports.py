from typing import Annotated

from pydantic import Field

from kasrat.domain.limits import MAX_NAME_LENGTH
from kasrat.schemas.base import CalendarDate, Note, RequestModel, ResponseModel, UploadedFile


class ReportPeriodQuery(RequestModel):
    start_date: CalendarDate | None = Field(
        None, alias="from", description="Default: 12 weeks before `to`"
    )
    end_date: CalendarDate | None = Field(None, alias="to", description="Default: today")


class ReportCommentRequest(RequestModel):
    text: Note


class ReportCommentResponse(ResponseModel):
    text: str


class ReportBrandingRequest(RequestModel):
    business_name: Annotated[str, Field(max_length=MAX_NAME_LENGTH)]
    color: Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]


class ReportLogoUploadRequest(RequestModel):
    file: UploadedFile


class ReportBrandingResponse(ResponseModel):
    business_name: str
    color: str
    logo_data_url: str | None
