# Applies when NODE_ENV is `production` or unset.
HOST: 0.0.0.0
