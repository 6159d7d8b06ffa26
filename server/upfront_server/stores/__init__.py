"""Clients that read subscription state from the App Store and Google Play."""
