import type { Dependencies } from '../dependencies';
import { type AccountServices, createAccountServices } from './account';
import { type CatalogueServices, createCatalogueServices } from './catalogue';
import { createHotelIndex, type HotelIndex } from './catalogue/hotelIndex';
import {
  type CataloguePhotoService,
  createCataloguePhotoService,
} from './cataloguePhotos/cataloguePhoto.service';
import { type CommunityServices, createCommunityServices } from './community';
import { createSearchService, type SearchService } from './search/search.service';

export interface Services {
  hotelIndex: HotelIndex;
  search: SearchService;
  community: CommunityServices;
  catalogue: CatalogueServices;
  cataloguePhotos: CataloguePhotoService;
  account: AccountServices;
}

export async function createServices(dependencies: Dependencies): Promise<Services> {
  const hotelIndex = await createHotelIndex(dependencies);
  const search = await createSearchService({ ...dependencies, hotelIndex });
  const community = createCommunityServices(dependencies);
  const catalogue = createCatalogueServices({ ...dependencies, hotelIndex, search, community });
  const cataloguePhotos = createCataloguePhotoService(dependencies);
  const account = createAccountServices({ ...dependencies, catalogue });
  return { hotelIndex, search, community, catalogue, cataloguePhotos, account };
}
