import type { TargetType } from '@nightpin/core';
import type { Generated } from 'kysely';

export interface CommunityTables {
  ratingSummaries: {
    targetType: TargetType;
    targetId: string;
    breakdown: number[];
    changedIn: Generated<string>;
  };
}
