import { collectColumns } from './columnRules';
import type { Layout } from './layout.types';

// `hotel_url` and `url` lead to the vendor's booking page, so they are not the hotel's website.

export const EXPEDIA_LAYOUT: Layout = {
  name: 'expedia',
  signature: ['EANHotelID'],
  fields: {
    id: ['EANHotelID'],
    name: ['Name'],
    lat: ['Latitude'],
    lng: ['Longitude'],
    city: ['City'],
    stars: ['StarRating'],
    currency: ['PropertyCurrency'],
    minRate: ['LowRate'],
    maxRate: ['HighRate'],
    address: collectColumns('Address1', 'Address2', 'City', 'StateProvince', 'PostalCode'),
    checkIn: ['CheckInTime'],
    checkOut: ['CheckOutTime'],
  },
  credit: 'Expedia',
};

export const BOOKING_LAYOUT: Layout = {
  name: 'booking',
  signature: ['cc1', 'city_hotel'],
  fields: {
    id: ['id'],
    name: ['name'],
    lat: ['latitude'],
    lng: ['longitude'],
    city: ['city_hotel'],
    stars: ['class'],
    currency: ['currencycode'],
    minRate: ['minrate'],
    maxRate: ['maxrate'],
    photoUrls: ['photo_url'],
    // A feed without review data has 1 in both columns for every hotel.
    avgRating: {
      columns: ['review_score', 'review_nr'],
      combine: ([score, count]) => (Number(score) === 1 && Number(count) === 1 ? null : score),
    },
    ratingCount: ['review_nr'],
    description: ['desc_en'],
    address: collectColumns('address', 'city_hotel', 'zip'),
  },
  defaults: { ratingScale: 10, ratingSource: 'Booking.com' },
  credit: 'Booking.com',
};

export const AGODA_LAYOUT: Layout = {
  name: 'agoda',
  signature: ['hotel_id', 'hotel_name', 'countryisocode'],
  fields: {
    id: ['hotel_id'],
    name: ['hotel_name'],
    lat: ['latitude'],
    lng: ['longitude'],
    city: ['city'],
    stars: ['star_rating'],
    currency: ['rates_currency'],
    minRate: ['rates_from'],
    photoUrls: collectColumns('photo1', 'photo2', 'photo3', 'photo4', 'photo5'),
    avgRating: ['rating_average'],
    ratingCount: ['number_of_reviews'],
    description: ['overview'],
    address: collectColumns('addressline1', 'addressline2', 'city', 'zipcode'),
    checkIn: ['checkin'],
    checkOut: ['checkout'],
  },
  defaults: { ratingScale: 10, ratingSource: 'Agoda' },
  credit: 'Agoda',
};
