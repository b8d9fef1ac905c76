import type { Target, TargetType } from '@nightpin/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The area and the filter as they stand in a web address. */
export type ExploreParams = Partial<Record<'bbox' | 'price' | 'stars' | 'sort', string>>;

export type ExploreStackParamList = {
  Map: ExploreParams | undefined;
  List: ExploreParams | undefined;
};

export type TabParamList = {
  Explore: NavigatorScreenParams<ExploreStackParamList> | undefined;
  Deals: undefined;
  Favourites: undefined;
  Moderation: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Hotel: { id: string };
  Directions: { id: string };
  City: { id: string };
  Place: { id: string };
  /** `ids` is comma-separated. */
  Compare: { ids?: string } | undefined;
  WriteReview: Target;
  AddPhoto: Target;
  SignIn: undefined;
  MyContent: undefined;
  BlockedMembers: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export const TARGET_SCREENS = {
  hotel: 'Hotel',
  city: 'City',
  place: 'Place',
} as const satisfies Record<TargetType, keyof RootStackParamList>;

// React Navigation reads this global interface to type `useNavigation`.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
