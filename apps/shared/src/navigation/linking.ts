import { PAGE_PATHS } from '@nightpin/core';
import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './navigation.types';

export function createLinking(publicUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['nightpin://', publicUrl],
    config: {
      // Puts the tabs under a linked screen, so that Back works after a cold start.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Explore: { screens: { Map: PAGE_PATHS.map, List: PAGE_PATHS.list } },
            Deals: PAGE_PATHS.deals,
            Favourites: PAGE_PATHS.favourites,
            Moderation: PAGE_PATHS.moderation,
            Account: PAGE_PATHS.account,
          },
        },
        Search: PAGE_PATHS.search,
        Hotel: PAGE_PATHS.hotel,
        Directions: PAGE_PATHS.directions,
        City: PAGE_PATHS.city,
        Place: PAGE_PATHS.place,
        Compare: PAGE_PATHS.compare,
        WriteReview: PAGE_PATHS.writeReview,
        AddPhoto: PAGE_PATHS.addPhoto,
        SignIn: PAGE_PATHS.signIn,
        MyContent: PAGE_PATHS.myContent,
        BlockedMembers: PAGE_PATHS.blockedMembers,
      },
    },
  };
}
