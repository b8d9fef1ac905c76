import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BlockedMembersScreen } from '../screens/Account/BlockedMembersScreen';
import { MyContentScreen } from '../screens/Account/MyContentScreen';
import { AddPhotoScreen } from '../screens/AddPhoto/AddPhotoScreen';
import { CityGuideScreen } from '../screens/CityGuide/CityGuideScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { DirectionsScreen } from '../screens/Directions/DirectionsScreen';
import { HotelDetailScreen } from '../screens/HotelDetail/HotelDetailScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetail/PlaceDetailScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { WriteReviewScreen } from '../screens/WriteReview/WriteReviewScreen';
import { BrowserHeader } from './BrowserHeader';
import type { RootStackParamList } from './navigation.types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const RootNavigator = memo(function RootNavigator() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        header: Platform.OS === 'web' ? props => <BrowserHeader {...props} /> : undefined,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ title: t('search.title') }} />
      <Stack.Screen
        name="Hotel"
        component={HotelDetailScreen}
        options={{ title: t('kinds.hotel') }}
      />
      <Stack.Screen
        name="Directions"
        component={DirectionsScreen}
        options={{ title: t('directions.title') }}
      />
      <Stack.Screen name="City" component={CityGuideScreen} options={{ title: t('city.title') }} />
      <Stack.Screen
        name="Place"
        component={PlaceDetailScreen}
        options={{ title: t('kinds.place') }}
      />
      <Stack.Screen
        name="Compare"
        component={CompareScreen}
        options={{ title: t('compare.title') }}
      />
      <Stack.Screen
        name="WriteReview"
        component={WriteReviewScreen}
        options={{ title: t('review.write') }}
      />
      <Stack.Screen
        name="AddPhoto"
        component={AddPhotoScreen}
        options={{ title: t('photo.add') }}
      />
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('signIn.title') }} />
      <Stack.Screen
        name="MyContent"
        component={MyContentScreen}
        options={{ title: t('account.myContent') }}
      />
      <Stack.Screen
        name="BlockedMembers"
        component={BlockedMembersScreen}
        options={{ title: t('account.blockedMembers') }}
      />
    </Stack.Navigator>
  );
});
