"""Alembic's entry. Flask-Migrate runs it inside the application context."""

from alembic import context
from sqlalchemy import text

from upfront_server.database import Base, db

with db.engine.begin() as connection:
    # The timeout that protects requests would cancel a migration of a large table.
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
