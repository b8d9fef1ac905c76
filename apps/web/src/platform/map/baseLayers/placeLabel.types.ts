/** One row of the asset that `placeLabelsPlugin` generates. Earlier rows win label collisions. */
export type PlaceLabel = [
  kind: 'country' | 'city',
  name: string,
  lng: number,
  lat: number,
  minZoom: number,
];
