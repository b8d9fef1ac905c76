# Defaults for every environment. `<NODE_ENV>.yml` overrides them, and variables override both.
HOST: 127.0.0.1
PORT: 4000
LOG_LEVEL: info
RATE_LIMIT_PER_MINUTE: 600
