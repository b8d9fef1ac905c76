# Applies when NODE_ENV is `test`.
PORT: 0
RATE_LIMIT_PER_MINUTE: 1000000
# Tests share the server's event loop, so their own work would look like overload.
MAX_EVENT_LOOP_DELAY_MS: 0
