import type { Dependencies } from '../../dependencies';
import type { CatalogueServices } from '../catalogue';
import type { ImageStorage } from '../images/imageStorage.service';
import { type AvatarService, createAvatarService } from './avatar.service';
import { type BlockService, createBlockService } from './block.service';
import { type CleanupService, createCleanupService } from './cleanup.service';
import { createFavouriteService, type FavouriteService } from './favourite.service';
import { createProfileService, type ProfileService } from './profile.service';
import { createSessionService, type SessionService } from './session.service';
import { createSignInCodeService, type SignInCodeService } from './signInCode.service';

export interface AccountServices {
  signInCodes: SignInCodeService;
  sessions: SessionService;
  profiles: ProfileService;
  avatars: AvatarService;
  favourites: FavouriteService;
  blocks: BlockService;
  cleanup: CleanupService;
}

export function createAccountServices(
  dependencies: Dependencies & { catalogue: CatalogueServices; imageStorage: ImageStorage },
): AccountServices {
  return {
    signInCodes: createSignInCodeService(dependencies),
    sessions: createSessionService(dependencies),
    profiles: createProfileService(dependencies),
    avatars: createAvatarService(dependencies),
    favourites: createFavouriteService(dependencies),
    blocks: createBlockService(dependencies),
    cleanup: createCleanupService(dependencies),
  };
}
