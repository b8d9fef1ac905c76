import type { Dependencies } from '../dependencies';
import { type AccountServices, createAccountServices } from './account';
import { type CatalogueServices, createCatalogueServices } from './catalogue';
import { createHotelIndex, type HotelIndex } from './catalogue/hotelIndex';
import {
  type CataloguePhotoService,
  createCataloguePhotoService,
} from './cataloguePhotos/cataloguePhoto.service';
import { type CommunityServices, createCommunityServices } from './community';
import { createImageStorage } from './images/imageStorage.service';
import { createPagePreviewService, type PagePreviewService } from './pagePreview.service';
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
  pagePreviews: PagePreviewService;
  rateLimit: RateLimitService;
  status: StatusService;
}

export async function createServices(dependencies: Dependencies): Promise<Services> {
  const hotelIndex = await createHotelIndex(dependencies);
  const search = createSearchService({ ...dependencies, hotelIndex });
  const imageStorage = createImageStorage(dependencies);
  const community = createCommunityServices({ ...dependencies, imageStorage });
  const catalogue = createCatalogueServices({ ...dependencies, hotelIndex, search, community });
  return {
    hotelIndex,
    search,
    community,
    catalogue,
    cataloguePhotos: createCataloguePhotoService(dependencies),
    account: createAccountServices({ ...dependencies, catalogue, imageStorage }),
    pagePreviews: createPagePreviewService(catalogue),
    rateLimit: createRateLimitService(dependencies),
    status: createStatusService(dependencies),
  };
}
