"""Development tooling. Production imports none of it."""
