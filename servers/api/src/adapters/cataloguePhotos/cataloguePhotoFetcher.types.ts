/** Downloads the photos whose addresses a catalogue feed gives. */
export interface CataloguePhotoFetcher {
  isAllowed: (url: string) => boolean;
  fetchPhoto: (url: string) => Promise<Buffer>;
}
