#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
  echo "No PostgreSQL in /usr/lib/postgresql. Install the postgresql package." >&2
  exit 1
fi

folder=$(mktemp -d /tmp/postgres.XXXXXX)
as_owner=()
if [ "$(id -u)" -eq 0 ]; then # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
pg() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" "${@:2}" >/dev/null); }

stop() {
  pg pg_ctl stop --pgdata=data --mode=immediate 2>/dev/null || true
  rm -rf "$folder"
}
trap stop EXIT

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const server = net.createServer().listen(0, "127.0.0.1", () => {
  console.log(String(server.address().port));
  server.close();
})')
(umask 022 && echo "$password" >"$folder/password")

pg initdb --pgdata=data --username=postgres --pwfile=password \
  --auth=scram-sha-256 --encoding=UTF8 --no-locale --no-sync
pg pg_ctl start --pgdata=data --log=log --wait \
  --options="-h 127.0.0.1 -p $port -k $folder" || {
  cat "$folder/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
