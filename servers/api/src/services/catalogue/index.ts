import type { Dependencies } from '../../dependencies';
import type { CommunityServices } from '../community';
import type { SearchService } from '../search/search.service';
import { createDealService, type DealService } from './deal.service';
import { createGuideService, type GuideService } from './guide.service';
import { createHotelService, type HotelService } from './hotel.service';
import type { HotelIndex } from './hotelIndex';
import type { CreateReplyContext } from './hotelSummary';
import { createMapSearchService, type MapSearchService } from './mapSearch.service';

export interface CatalogueServices {
  mapSearch: MapSearchService;
  hotels: HotelService;
  deals: DealService;
  guides: GuideService;
}

interface CatalogueDependencies extends Pick<
  Dependencies,
  'pool' | 'clock' | 'cataloguePhotoFetcher'
> {
  hotelIndex: Pick<HotelIndex, 'getSnapshot'>;
  search: SearchService;
  community: Pick<CommunityServices, 'overview'>;
}

export function createCatalogueServices(dependencies: CatalogueDependencies): CatalogueServices {
  const createReplyContext: CreateReplyContext = currency => ({
    snapshot: dependencies.hotelIndex.getSnapshot(),
    currency,
    now: dependencies.clock.getNow(),
  });
  return {
    mapSearch: createMapSearchService({ ...dependencies, createReplyContext }),
    hotels: createHotelService({ ...dependencies, createReplyContext }),
    deals: createDealService(createReplyContext),
    guides: createGuideService({ ...dependencies, createReplyContext }),
  };
}
