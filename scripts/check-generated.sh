#!/usr/bin/env bash
# Fails if regenerating from openapi.yaml and the SQL files changes any file.
set -euo pipefail

hash_sources() {
  git ls-files --cached --others --exclude-standard -z -- src/api/generated server |
    xargs -0 shasum
}

hashes_before=$(hash_sources)
npm run --silent generate
if ! diff <(echo "$hashes_before") <(hash_sources); then
  echo 'Generated code was out of date and has been regenerated; commit it.' >&2
  exit 1
fi
