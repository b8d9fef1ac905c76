import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useInitialSideArea } from '../hooks/useInitialSideArea';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { DealsScreen } from '../screens/Deals/DealsScreen';
import { ListScreen } from '../screens/Explore/ListScreen';
import { MapScreen } from '../screens/Explore/MapScreen';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { ModerationScreen } from '../screens/Moderation/ModerationScreen';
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
  const tabs = useTabs();
  const isWide = useIsWideLayout();
  const hasOwnMap = useNavigationState(({ routes, index }) =>
    SCREENS_WITH_OWN_MAP.some(name => name === routes[index]?.name),
  );
  useInitialSideArea(!hasOwnMap);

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
