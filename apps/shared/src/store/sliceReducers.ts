import { connectivitySlice } from './connectivity.slice';
import { filterSlice } from './explore/filter.slice';
import { mapSlice } from './explore/map.slice';
import { recentSearchesSlice } from './explore/recentSearches.slice';
import { resultsSlice } from './explore/results.slice';
import { selectionSlice } from './explore/selection.slice';
import { favouriteHotelsSlice } from './favourites/favouriteHotels.slice';
import { favouritesSlice } from './favourites/favourites.slice';
import { favouritesLoadSlice } from './favourites/favouritesLoad.slice';
import { locationSlice } from './location.slice';
import { reviewDraftsSlice } from './reviews/reviewDrafts.slice';
import { reviewSubmissionsSlice } from './reviews/reviewSubmissions.slice';
import { sessionSlice } from './session/session.slice';
import { settingsSlice } from './settings.slice';

export const sliceReducers = {
  connectivity: connectivitySlice.reducer,
  favouriteHotels: favouriteHotelsSlice.reducer,
  favourites: favouritesSlice.reducer,
  favouritesLoad: favouritesLoadSlice.reducer,
  filter: filterSlice.reducer,
  location: locationSlice.reducer,
  map: mapSlice.reducer,
  recentSearches: recentSearchesSlice.reducer,
  results: resultsSlice.reducer,
  reviewDrafts: reviewDraftsSlice.reducer,
  reviewSubmissions: reviewSubmissionsSlice.reducer,
  selection: selectionSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
};
