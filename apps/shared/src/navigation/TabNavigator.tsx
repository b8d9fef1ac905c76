import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useMapFrame } from '../hooks/useMapFrame';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { DealsScreen } from '../screens/Deals/DealsScreen';
import { ListScreen } from '../screens/Explore/ListScreen';
import { MapScreen } from '../screens/Explore/MapScreen';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { ModerationScreen } from '../screens/Moderation/ModerationScreen';
import { openInitialArea } from '../store/explore/explore.thunks';
import { useAppDispatch } from '../store/hooks';
import type { ExploreStackParamList, RootStackParamList, TabParamList } from './navigation.types';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { useTabs } from './useTabs';

const Tab = createBottomTabNavigator<TabParamList>();
const ExploreStack = createNativeStackNavigator<ExploreStackParamList>();

function ExploreNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <ExploreStack.Navigator screenOptions={{ headerShown: false }}>
      <ExploreStack.Screen name="Map" component={MapScreen} />
      <ExploreStack.Screen
        name="List"
        component={ListScreen}
        options={{ title: t('explore.list') }}
      />
    </ExploreStack.Navigator>
  );
}

const SCREENS_WITH_OWN_MAP: (keyof RootStackParamList)[] = [
  'Hotel',
  'Directions',
  'City',
  'Place',
  'Compare',
  'WriteReview',
  'AddPhoto',
];

const TAB_SCREENS = {
  Explore: ExploreNavigator,
  Deals: DealsScreen,
  Favourites: FavouritesScreen,
  Moderation: ModerationScreen,
  Account: AccountScreen,
};

export function TabNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const tabs = useTabs();
  const isWide = useIsWideLayout();
  const hasOwnMap = useNavigationState(({ routes, index }) =>
    SCREENS_WITH_OWN_MAP.some(name => name === routes[index]?.name),
  );
  const { aspect } = useMapFrame();

  // The wide layout shows the results map beside every other screen, also when Explore has not been opened.
  useEffect(() => {
    if (isWide && !hasOwnMap) void dispatch(openInitialArea({}, aspect));
  }, [aspect, dispatch, hasOwnMap, isWide]);

  return (
    <Tab.Navigator
      // A browser's Back retraces the tabs; Android's returns to the first one.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={props => !isWide && <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, label }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]}
          options={{ title: label }}
        />
      ))}
    </Tab.Navigator>
  );
}
