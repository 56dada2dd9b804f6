"""The development entry: stand-in gateways, test logins and sample data."""
