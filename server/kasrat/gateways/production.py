from kasrat.config import Settings, SmtpSettings
from kasrat.gateways.chat_completions import ChatCompletionsDraftModel
from kasrat.gateways.email import SmtpEmailGateway
from kasrat.gateways.push import DisabledPushGateway
from kasrat.gateways.registry import Gateways
from kasrat.gateways.sms import HttpSmsGateway


def create_production_gateways(settings: Settings) -> Gateways:
    return Gateways(
        email=SmtpEmailGateway(SmtpSettings()),
        sms=create_sms_gateway(settings),
        push=DisabledPushGateway(),
        receipts=None,
        draft_model=create_draft_model_gateway(settings),
    )


def create_sms_gateway(settings: Settings) -> HttpSmsGateway | None:
    if settings.sms_endpoint_url is None:
        return None
    return HttpSmsGateway(settings.sms_endpoint_url, settings.sms_endpoint_token)


def create_draft_model_gateway(settings: Settings) -> ChatCompletionsDraftModel | None:
    base_url, model_name = settings.draft_model_base_url, settings.draft_model_name
    if base_url is None or model_name is None or settings.draft_model_api_key is None:
        return None
    api_key = settings.draft_model_api_key.get_secret_value()
    return ChatCompletionsDraftModel(base_url, model_name, api_key)
