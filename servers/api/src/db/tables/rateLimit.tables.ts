export interface RateLimitTables {
  rateLimitWindows: { key: string; requestCount: number; expiresAt: Date };
}
