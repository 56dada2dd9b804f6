from kasrat.gateways.push import DeviceToken
from tests.support.factories import create_lifter


def test_device_token_is_registered_for_the_signed_in_user(api, gateways):
    user = create_lifter()

    api.as_user(user).post("/me/push-tokens", {"platform": "android", "value": "device-token"})

    assert gateways.push.tokens == [DeviceToken(user.id, "android", "device-token")]
