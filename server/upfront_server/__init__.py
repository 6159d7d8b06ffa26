"""The entitlement server: tells the app whether an installation is premium."""
