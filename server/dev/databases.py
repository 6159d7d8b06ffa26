"""Creates and drops the databases of the development entry, the tests and the benchmark."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import flask_migrate
import psycopg
from flask import Flask
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url


def connect_to_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(to_libpq_url(database_url), autocommit=True, connect_timeout=3)


def to_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    with connect_to_database(replace_database_name(database_url, "postgres")) as connection:
        existing = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        # Without a name, libpq uses the role's own database.
        if name and not existing.fetchone():
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = Identifier(str(make_url(database_url).database))
    with connect_to_database(replace_database_name(database_url, "postgres")) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def apply_migrations(app: Flask) -> None:
    with app.app_context():
        flask_migrate.upgrade()


@contextmanager
def create_temporary_database(server_url: str, name_prefix: str) -> Iterator[str]:
    """Yield the URL of an empty database. The random name lets runs share a server."""
    database_url = replace_database_name(server_url, f"{name_prefix}_{secrets.token_hex(4)}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
