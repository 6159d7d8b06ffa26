"""The store APIs, as HTTP servers on loopback that check generated credentials."""
