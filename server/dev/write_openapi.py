"""Writes openapi.json from the routes. With --check, fails when the file is stale."""

import argparse
import json
import sys
from pathlib import Path

from dev.app import create_dev_app
from kasrat.routes.support.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    is_check = parser.parse_args().check

    content = json.dumps(build_openapi_document(create_dev_app()), indent=2, sort_keys=True) + "\n"
    if not is_check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        sys.exit("server/openapi.json is stale: run `npm run generate:api`")


if __name__ == "__main__":
    main()
