"""Creation of development and test databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

import click
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

DEFAULT_DATABASE_URL = "postgresql:///plana"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, with its database replaced by `database_name` if that is given."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    url = make_url(database_url).set(drivername="postgresql+psycopg2", database="postgres")
    try:
        connection = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"Cannot reach PostgreSQL (DATABASE_URL={make_url(database_url)}): {cause}"
        ) from None
    with connection:
        yield connection


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


def create_database(database_url: str, template_name: str = "template0") -> None:
    """Create the database of `database_url` if it does not exist."""
    with connect_to_server(database_url) as connection:
        if make_url(database_url).database not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            name = quote_database_name(connection, database_url)
            template = connection.dialect.identifier_preparer.quote(template_name)
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE {template} ENCODING 'UTF8'"))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        connection.execute(
            text(f"DROP DATABASE IF EXISTS {quote_database_name(connection, database_url)} WITH (FORCE)")
        )


@click.group()
def cli() -> None:
    """Manage development and test databases."""


@cli.command("create")
@click.argument("database_name", required=False)
def run_create(database_name: str | None) -> None:
    """Create the database if it does not exist, and print its URL."""
    database_url = get_database_url(database_name)
    create_database(database_url)
    click.echo(database_url)


@cli.command("copy")
@click.argument("source_name")
@click.argument("target_name")
def run_copy(source_name: str, target_name: str) -> None:
    """Replace the database TARGET_NAME with a copy of SOURCE_NAME."""
    drop_database(get_database_url(target_name))
    create_database(get_database_url(target_name), source_name)


@cli.command("drop")
@click.argument("database_names", nargs=-1)
def run_drop(database_names: tuple[str, ...]) -> None:
    for database_name in database_names:
        drop_database(get_database_url(database_name))


if __name__ == "__main__":
    cli()
