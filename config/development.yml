# Applies when NODE_ENV is `development`.
PUBLIC_URL: http://localhost:3000
LOG_LEVEL: warn
# A breakpoint would look like overload.
MAX_EVENT_LOOP_DELAY_MS: 0
