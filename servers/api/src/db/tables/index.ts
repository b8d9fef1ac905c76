import type { CatalogueTables } from './catalogue.tables';
import type { CommunityTables } from './community.tables';
import type { RateLimitTables } from './rateLimit.tables';
import type { SearchTables } from './search.tables';

/** Names are camelCase here and snake_case in PostgreSQL. Ids are `bigint`, which `pg` reads as strings. */
export type Tables = CatalogueTables & SearchTables & CommunityTables & RateLimitTables;
