from tests.access.table import AccessRow, Call, address_athlete, address_client, build_shared_row
from tests.support.diet_factories import (
    build_draft_body,
    build_food_body,
    create_diet_draft,
    create_food,
)
from tests.support.factories import create_intake


def arrange_food(client):
    return Call({"food_id": create_food(client.coach).id}, build_food_body())


def arrange_generation(client):
    create_intake(client.user)
    return Call(json={"clientId": str(client.id)})


def arrange_signing(client):
    create_intake(client.user)
    draft = create_diet_draft(client)
    return Call({"diet_plan_id": draft.id}, {"version": draft.version})


def arrange_swaps(client):
    query = {"foodId": "roti", "unit": "roti", "qty": 2}
    return Call(address_client(client).path, options={"query_string": query})


ROWS = [
    build_shared_row("GET", "/foods"),
    build_shared_row("POST", "/foods", lambda _: Call(json=build_food_body()), status=201),
    AccessRow("PUT", "/foods/<uuid:food_id>", arrange_food, "coach"),
    AccessRow("DELETE", "/foods/<uuid:food_id>", arrange_food, "coach", 204),
    AccessRow("GET", "/clients/<uuid:client_id>/diet", address_client, "coach"),
    AccessRow("POST", "/diet/generate", arrange_generation, "coach", 201),
    AccessRow(
        "PUT",
        "/clients/<uuid:client_id>/diet/draft",
        lambda client: Call(address_client(client).path, build_draft_body()),
        "coach",
    ),
    AccessRow("DELETE", "/clients/<uuid:client_id>/diet/draft", address_client, "coach", 204),
    AccessRow("GET", "/clients/<uuid:client_id>/diet/swaps", arrange_swaps, "coach"),
    AccessRow("POST", "/diet-plans/<uuid:diet_plan_id>/sign", arrange_signing, "coach"),
    AccessRow("GET", "/users/<uuid:user_id>/diet-plans", address_athlete),
]
