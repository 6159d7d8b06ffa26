"""The SQLAlchemy extension and its two connection pools."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import MetaData
from sqlalchemy.orm import DeclarativeBase

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
LOOKUP_BIND = "lookup"
# One connection for each thread of a gunicorn worker.
POOL_SIZE = 8


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )


db = SQLAlchemy(model_class=Base, disable_autonaming=True)


def init_database(app: Flask, database_url: str) -> None:
    engine_options = {
        "url": database_url,
        "pool_size": POOL_SIZE,
        "max_overflow": 0,
        "pool_timeout": 5,
        # Parameters include purchase tokens, and would otherwise be quoted by exceptions.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": 2,
            "tcp_user_timeout": 5000,
            "options": "-c statement_timeout=3s -c timezone=UTC",
        },
    }
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {**engine_options, "pool_pre_ping": True}
    # Almost every request is one SELECT, which a ping, BEGIN and ROLLBACK would turn into four
    # round trips.
    app.config["SQLALCHEMY_BINDS"] = {
        LOOKUP_BIND: {
            **engine_options,
            "isolation_level": "AUTOCOMMIT",
            "skip_autocommit_rollback": True,
        }
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
