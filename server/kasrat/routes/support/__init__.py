"""Request plumbing that all routes share."""
