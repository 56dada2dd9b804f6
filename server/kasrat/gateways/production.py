from kasrat.config import Settings, SmtpSettings
from kasrat.gateways.email import SmtpEmailGateway
from kasrat.gateways.push import DisabledPushGateway
from kasrat.gateways.registry import Gateways
from kasrat.gateways.sms import HttpSmsGateway


def create_production_gateways(settings: Settings) -> Gateways:
    return Gateways(
        email=SmtpEmailGateway(SmtpSettings()),
        sms=create_sms_gateway(settings),
        push=DisabledPushGateway(),
    )


def create_sms_gateway(settings: Settings) -> HttpSmsGateway | None:
    if settings.sms_endpoint_url is None:
        return None
    return HttpSmsGateway(settings.sms_endpoint_url, settings.sms_endpoint_token)
