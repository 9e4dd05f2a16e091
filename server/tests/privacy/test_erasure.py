import pytest
from sqlalchemy import Text, cast, select

from plana.core.database import Base, db
from tests.privacy.support import TABLES_WITHOUT_USER_DATA, delete_account

pytestmark = pytest.mark.usefixtures("populated_users")


def list_tables_with_user_rows():
    def has_user_rows(table):
        query = select(table).where(table.c.custom) if table.name == "procedures" else select(table)
        return db.session.execute(query.limit(1)).first() is not None

    return {table.name for table in Base.metadata.sorted_tables if has_user_rows(table)} - TABLES_WITHOUT_USER_DATA


def list_identifiers(actor):
    return [str(actor.user.id), str(actor.membership.id), actor.user.auth_subject, actor.user.email]


def find_columns_containing(texts):
    columns = [column for table in Base.metadata.sorted_tables for column in table.columns]
    return {
        str(column)
        for column in columns
        for value in db.session.scalars(select(cast(column, Text)))
        if any(text.lower() in str(value).lower() for text in texts)
    }


def test_fixture_covers_every_table_with_user_data():
    assert list_tables_with_user_rows() == set(Base.metadata.tables) - TABLES_WITHOUT_USER_DATA


def test_erasing_every_user_leaves_only_the_finished_requests(fellow, attending):
    delete_account(fellow)
    delete_account(attending)
    assert list_tables_with_user_rows() == {"privacy_requests"}


def test_no_column_contains_data_of_an_erased_fellow(fellow):
    texts = [*list_identifiers(fellow), "Raman", "ZQ-17", "+PVD", "Retinal graft", "How was my peel", "Steady hands"]
    delete_account(fellow)
    assert find_columns_containing(texts) == set()


def test_erased_attending_leaves_only_the_name_that_the_fellow_typed(attending):
    texts = [*list_identifiers(attending), "Muñoz", "Munoz"]
    delete_account(attending)
    assert find_columns_containing(texts) == {"cases.attending_name", "cases.normalized_attending_name"}


def test_fellow_keeps_the_cases_of_an_erased_attending(fellow, attending):
    cursor = fellow.pull()["nextCursor"]
    delete_account(attending)
    cases = fellow.pull(cursor)["cases"]
    assert [(case["attendingName"], case["attendingMemberId"], case["deletedAt"]) for case in cases] == [
        ("Dr. Luis Muñoz", None, None)
    ] * 2


def test_answer_loses_its_author_and_open_request_returns_to_the_director(fellow, attending):
    cursor = fellow.pull()["nextCursor"]
    delete_account(attending)
    requests = fellow.pull(cursor)["feedbackRequests"]
    assert {(request["status"], request["comment"], request["attendingMemberId"]) for request in requests} == {
        ("answered", "Steady hands", None),
        ("unrouted", None, None),
    }


def test_tokens_of_an_erased_user_answer_account_deleted(fellow):
    delete_account(fellow)
    response = fellow.client.get("/me")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_command_erases_a_user_immediately(app, fellow):
    app.test_cli_runner().invoke(args=["privacy", "erase-user", str(fellow.user.id)])
    assert fellow.client.get("/me").json["code"] == "account_deleted"
