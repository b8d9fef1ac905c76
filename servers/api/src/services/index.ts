import type { Dependencies } from '../dependencies';
import { type AccountServices, createAccountServices } from './account';
import { type CatalogueServices, createCatalogueServices } from './catalogue';
import { createHotelIndex, type HotelIndex } from './catalogue/hotelIndex';
import {
  type CataloguePhotoService,
  createCataloguePhotoService,
} from './cataloguePhotos/cataloguePhoto.service';
import { type CommunityServices, createCommunityServices } from './community';
import { createRateLimitService, type RateLimitService } from './rateLimit.service';
import { createSearchService, type SearchService } from './search/search.service';
import { createStatusService, type StatusService } from './status.service';

export interface Services {
  hotelIndex: HotelIndex;
  search: SearchService;
  community: CommunityServices;
  catalogue: CatalogueServices;
  cataloguePhotos: CataloguePhotoService;
  account: AccountServices;
  rateLimit: RateLimitService;
  status: StatusService;
}

export async function createServices(dependencies: Dependencies): Promise<Services> {
  const hotelIndex = await createHotelIndex(dependencies);
  const search = await createSearchService({ ...dependencies, hotelIndex });
  const community = createCommunityServices(dependencies);
  const catalogue = createCatalogueServices({ ...dependencies, hotelIndex, search, community });
  const cataloguePhotos = createCataloguePhotoService(dependencies);
  const account = createAccountServices({ ...dependencies, catalogue });
  const rateLimit = createRateLimitService(dependencies);
  const status = createStatusService(dependencies);
  return { hotelIndex, search, community, catalogue, cataloguePhotos, account, rateLimit, status };
}
