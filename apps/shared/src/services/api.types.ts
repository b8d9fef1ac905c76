import type {
  Author,
  BBox,
  CityGuide,
  Comment,
  ContentItem,
  DealListing,
  DisplayCurrency,
  Favourite,
  HotelDetail,
  HotelFilter,
  HotelSearchResult,
  ImageWidth,
  Interest,
  ModerationEntry,
  Page,
  Photo,
  PhotoFields,
  PlaceDetail,
  Position,
  ProfileChanges,
  ReopenInput,
  ReportInput,
  Review,
  ReviewInput,
  Route,
  ServiceInfo,
  Session,
  SignInAddress,
  Suggestion,
  SuggestionKind,
  Target,
  TravelMode,
  User,
} from '@nightpin/core';

/** A given box, or one that the server sizes around a position to hold at most 500 hotels. */
export type SearchArea = { bbox: BBox } | { around: Position; aspect: number };

export interface HotelSearchRequest {
  area: SearchArea;
  filter: HotelFilter;
  currency: DisplayCurrency;
  near: Position | null;
}

export interface SuggestionRequest {
  query: string;
  kind?: SuggestionKind;
  near?: Position;
}

export type DealScope = { near: Position } | { interests: Interest[] };

export interface RouteRequest {
  from: Position;
  to: Position;
  mode: TravelMode;
}

/** A multipart file: a Blob in the browser, a file reference in React Native. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Null asks for the first page. */
export type Cursor = string | null;

/** The backend. Every call rejects with an `ApiError`. */
export interface Api {
  /** Sets the bearer token for all later calls. */
  setToken(token: string | null): void;
  /** `isPrivate` sends the token too, which a hidden photo requires. */
  getImageSource(mediaPath: string, width: ImageWidth, isPrivate?: boolean): ImageSource;

  checkHealth(): Promise<void>;
  getServiceInfo(): Promise<ServiceInfo>;

  searchHotels(request: HotelSearchRequest): Promise<HotelSearchResult>;
  listSuggestions(request: SuggestionRequest): Promise<Suggestion[]>;
  getHotel(id: string, currency: DisplayCurrency): Promise<HotelDetail>;
  getCity(id: string, currency: DisplayCurrency): Promise<CityGuide>;
  getPlace(id: string, currency: DisplayCurrency): Promise<PlaceDetail>;
  listCityActivity(cityId: string, cursor: Cursor): Promise<Page<ContentItem>>;
  listDeals(
    scope: DealScope,
    currency: DisplayCurrency,
    cursor: Cursor,
  ): Promise<Page<DealListing>>;
  getRoute(request: RouteRequest): Promise<Route>;

  requestCode(address: SignInAddress): Promise<void>;
  createSession(address: SignInAddress, code: string): Promise<Session>;
  deleteSession(): Promise<void>;
  getMe(): Promise<User>;
  updateMe(changes: ProfileChanges): Promise<User>;
  deleteMe(): Promise<void>;
  uploadAvatar(file: UploadFile): Promise<User>;
  deleteAvatar(): Promise<User>;
  listMyContent(cursor: Cursor): Promise<Page<ContentItem>>;
  listFavourites(currency: DisplayCurrency, cursor: Cursor): Promise<Page<Favourite>>;
  addFavourite(hotelId: string): Promise<void>;
  removeFavourite(hotelId: string): Promise<void>;
  listBlockedMembers(cursor: Cursor): Promise<Page<Author>>;
  blockMember(userId: string): Promise<void>;
  unblockMember(userId: string): Promise<void>;

  listReviews(target: Target, cursor: Cursor): Promise<Page<Review>>;
  saveReview(input: ReviewInput): Promise<Review>;
  deleteReview(id: string): Promise<void>;
  listPhotos(target: Target, cursor: Cursor): Promise<Page<Photo>>;
  uploadPhoto(fields: PhotoFields, file: UploadFile, options?: UploadOptions): Promise<Photo>;
  updatePhoto(id: string, caption: string): Promise<Photo>;
  deletePhoto(id: string): Promise<void>;
  listComments(reviewId: string, cursor: Cursor): Promise<Page<Comment>>;
  createComment(reviewId: string, body: string, uploadId?: string): Promise<Comment>;
  updateComment(id: string, body: string): Promise<Comment>;
  deleteComment(id: string): Promise<void>;

  createReport(input: ReportInput): Promise<void>;
  listModerationQueue(cursor: Cursor): Promise<Page<ModerationEntry>>;
  hideReportedItem(entryId: string): Promise<void>;
  dismissReports(entryId: string): Promise<void>;
  reopenReports(entryId: string, input: ReopenInput): Promise<void>;
  listSuspendedMembers(cursor: Cursor): Promise<Page<Author>>;
  suspendMember(userId: string): Promise<void>;
  reinstateMember(userId: string): Promise<void>;
}
