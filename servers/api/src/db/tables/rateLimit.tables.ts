export type RateLimitTables = Record<never, never>;
