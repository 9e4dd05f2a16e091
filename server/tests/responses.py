"""Helpers that read API responses."""


def get_error(response):
    return response.status_code, response.json["code"]


def pick_fields(record, *names):
    return tuple(record[name] for name in names)


def list_values(records, field):
    return [record.get(field) for record in records]


def list_items(actor, path, **query):
    response = actor.client.get(path, query_string=query)
    assert response.status_code == 200, response.text
    return response.json["items"]


def list_field(actor, path, field, **query):
    """Return `field` of each item of the list at `path`."""
    return [item[field] for item in list_items(actor, path, **query)]


def list_ids(actor, path, **query):
    return list_field(actor, path, "id", **query)
