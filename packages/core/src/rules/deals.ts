import type { Interest } from '../constants';
import type { Deal } from '../schemas';

/** Inclusive, as a great-circle distance. */
export const DEAL_RADIUS_METRES = 50_000;

const DEFAULT_DEAL_INTERESTS: Interest[] = ['budget', 'luxury'];

export function isWithinDealPeriod(startsAtMs: number, endsAtMs: number, nowMs: number): boolean {
  return startsAtMs <= nowMs && nowMs < endsAtMs;
}

export function isDealCurrent(
  deal: Pick<Deal, 'active' | 'startsAt' | 'endsAt'>,
  nowMs: number,
): boolean {
  return (
    deal.active && isWithinDealPeriod(Date.parse(deal.startsAt), Date.parse(deal.endsAt), nowMs)
  );
}

/** Guests, and members without interests, get budget and luxury deals. */
export function resolveDealInterests(interests: Interest[]): Interest[] {
  return interests.length > 0 ? interests : DEFAULT_DEAL_INTERESTS;
}
