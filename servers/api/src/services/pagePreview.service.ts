import {
  type CommunityOverview,
  type CommunityRating,
  DEFAULT_CURRENCY,
  type Target,
} from '@nightpin/core';
import type { CatalogueServices } from './catalogue';

/** What a social app shows for a shared link. */
export interface PagePreview {
  title: string;
  description: string;
  imagePath: string | undefined;
}

export interface PagePreviewService {
  getPreview: (target: Target) => Promise<PagePreview>;
}

function describeRating({ avgRating, ratingCount }: CommunityRating): string | null {
  if (avgRating === null) return null;
  const reviews = ratingCount === 1 ? 'review' : 'reviews';
  return `${avgRating.toFixed(1)}/5 from ${ratingCount.toLocaleString('en')} Nightpin ${reviews}`;
}

function createPreview(
  { name, photos, ...rating }: CommunityOverview & { name: string },
  facts: (string | null)[],
  imagePath = photos.items[0]?.url,
): PagePreview {
  const description = [...facts, describeRating(rating)].filter(Boolean).join(' · ');
  return { title: name, description, imagePath };
}

export function createPagePreviewService({
  hotels,
  guides,
}: Pick<CatalogueServices, 'hotels' | 'guides'>): PagePreviewService {
  async function getHotelPreview(id: string): Promise<PagePreview> {
    const hotel = await hotels.getHotel(id, DEFAULT_CURRENCY, null);
    const { stars, cityName, externalRating: external } = hotel;
    const facts = [
      stars === null ? 'Hotel' : `${stars}-star hotel`,
      cityName,
      external && `${external.score}/${external.scale} on ${external.source}`,
    ];
    return createPreview(hotel, facts, hotel.photoUrls[0]);
  }

  async function getCityPreview(id: string): Promise<PagePreview> {
    const city = await guides.getCity(id, DEFAULT_CURRENCY, null);
    return createPreview(city, ['City guide', city.context]);
  }

  async function getPlacePreview(id: string): Promise<PagePreview> {
    const place = await guides.getPlace(id, DEFAULT_CURRENCY, null);
    const kind = place.kind === 'restaurant' ? 'Restaurant' : 'Place to visit';
    return createPreview(place, [kind, place.cityName]);
  }

  const previewGetters = { hotel: getHotelPreview, city: getCityPreview, place: getPlacePreview };
  return { getPreview: ({ targetType, targetId }) => previewGetters[targetType](targetId) };
}
