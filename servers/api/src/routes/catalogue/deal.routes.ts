import { ApiError, type Interest, INTERESTS, type Position } from '@nightpin/core';
import { listDealsSchema } from '@nightpin/core/schemas';
import type { DealService } from '../../services/catalogue/deal.service';
import type { App } from '../routes.types';

function parseNear({ lat, lng }: Partial<Position>): Position | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat === undefined && lng === undefined) return undefined;
  throw new ApiError('invalid_input', 'Give both lat and lng, or neither.');
}

function parseInterest(text: string): Interest {
  const interest = INTERESTS.find(known => known === text.trim());
  if (interest) return interest;
  throw new ApiError('invalid_input', `interests must be among ${INTERESTS.join(', ')}.`);
}

export function registerDealRoutes(app: App, deals: DealService): void {
  app.get('/deals', { schema: listDealsSchema }, ({ query }) =>
    deals.listDeals({
      near: parseNear(query),
      interests: query.interests ? query.interests.split(',').map(parseInterest) : [],
      currency: query.currency,
      cursor: query.cursor,
    }),
  );
}
