#!/usr/bin/env bash
# Runs a command in a new network namespace that has no route out. Janus gathers no ICE candidates on the
# loopback device, so the namespace also gets a virtual device with a documentation address (RFC 5737).
# A mount namespace lets the full-disk tests mount a small file system of their own.
set -euo pipefail

exec unshare --net --mount --map-root-user bash -euc '
  ip link set lo up
  ip link add daybench0 type veth peer name daybench1
  ip address add 192.0.2.1/24 dev daybench0
  ip link set daybench0 up
  ip link set daybench1 up
  exec "$@"
' bash "$@"
