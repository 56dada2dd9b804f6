"""Each module of this package defines a `blueprint`, which `create_app` registers."""
