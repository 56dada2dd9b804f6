"""Invented accounts and histories for the test logins."""
