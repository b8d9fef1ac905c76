# Applies when NODE_ENV is `development`.
PUBLIC_URL: http://localhost:3000
LOG_LEVEL: warn
