# Defaults for every environment. `<NODE_ENV>.yml` overrides them, and variables override both.
# docs/operations.md describes each setting. Keep secrets in variables, not in these files.
HOST: 127.0.0.1
PORT: 4000
LOG_LEVEL: info
RATE_LIMIT_PER_MINUTE: 600
MAX_EVENT_LOOP_DELAY_MS: 2500
DATABASE_POOL_SIZE: 10
TRUST_PROXY: []
PHOTO_HOSTS: []
SMS_COUNTRIES: []
S3_REGION: us-east-1
ANDROID_CERT_FINGERPRINTS: []
