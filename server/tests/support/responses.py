def get_error(response):
    return response.status_code, response.json()["code"]


def list_field(response, field_name):
    return [item[field_name] for item in response.json()["items"]]


async def collect_pages(client, url, headers, field_name, **params):
    """Follows `nextCursor` and returns `field_name` of every item."""
    values = []
    while True:
        response = await client.get(url, params=params, headers=headers)
        values += list_field(response, field_name)
        params["cursor"] = response.json()["nextCursor"]
        if not params["cursor"]:
            return values
