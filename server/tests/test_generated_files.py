import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from upfront_server.database import Base, db
from upfront_server.openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_matches_the_code():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run: python -m upfront_server.openapi"


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(create_test_app, database_url):
    with (
        create_temporary_database(database_url, "upfront_test") as url,
        create_test_app(database_url=url).app_context(),
    ):
        flask_migrate.upgrade()

        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
