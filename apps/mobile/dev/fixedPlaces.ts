import type { Coordinates, Place } from '../src/services/apiTypes';

export const NEW_YORK = { lat: 40.7295, lng: -73.9965 };
export const CHICAGO = { lat: 41.8827, lng: -87.6233 };
/** A town whose only restaurant is 3 km from its center. */
export const SPARSE_TOWN = { lat: 44.3, lng: -74.1 };
export const UNCOVERED_POSITION = { lat: 48.8566, lng: 2.3522 };

const METERS_PER_LATITUDE_DEGREE = 111_195;

export function offsetNorth({ lat, lng }: Coordinates, distanceM: number): Coordinates {
  return { lat: Number((lat + distanceM / METERS_PER_LATITUDE_DEGREE).toFixed(6)), lng };
}

/** Returns a place in which every field that `fields` omits is unknown. */
export function createPlace(fields: Partial<Place> & Coordinates & { name: string }): Place {
  return {
    placeId: fields.name.toLowerCase().replaceAll(' ', '-'),
    address: '',
    rating: null,
    reviewCount: null,
    priceLevel: null,
    types: ['restaurant'],
    dietary: [],
    amenities: [],
    timeZone: 'America/New_York',
    weeklyHours: null,
    openNow: null,
    closingTime: null,
    closesAt: null,
    opensAt: null,
    phone: null,
    website: null,
    attribution: '',
    unmetCriteria: [],
    ...fields,
  };
}

type Row = [
  name: string,
  types: string,
  distanceM: number,
  rating: number,
  reviewCount: number,
  priceLevel: number,
  closingTime: string,
  otherFields?: Partial<Place>,
];

function createRestaurants(center: Coordinates, timeZone: string, rows: Row[]): Place[] {
  return rows.map(([name, types, distanceM, rating, reviewCount, priceLevel, closingTime, other]) =>
    createPlace({
      ...offsetNorth(center, distanceM),
      name,
      types: [...types.split(' '), 'restaurant'],
      rating,
      reviewCount,
      priceLevel,
      closingTime,
      timeZone,
      attribution: 'Sample data',
      ...other,
    }),
  );
}

const CONTACT_FIELDS = {
  address: '12 Oak St, New York, NY',
  phone: '(212) 555-0142',
  website: 'https://ramen.example',
};

/** Fictional restaurants. */
export const FIXED_PLACES: Place[] = [
  ...createRestaurants(NEW_YORK, 'America/New_York', [
    ['Ramen Ten', 'ramen japanese', 480, 4.7, 812, 2, '23:00', CONTACT_FIELDS],
    ['Kumo Noodle Bar', 'ramen japanese', 320, 4.5, 1204, 1, '02:00'],
    ['Izakaya Hachi', 'japanese ramen', 1290, 4.6, 356, 3, '22:00'],
    ['Broth Club', 'ramen', 2100, 4.1, 97, 1, '21:00', { amenities: ['outdoor_seating'] }],
    ['Green Bowl', 'ramen', 2600, 4.0, 64, 2, '21:30', { dietary: ['vegan'] }],
    ['Lemongrass Lunch', 'thai', 150, 4.9, 640, 1, '21:00'],
    ['Night Market', 'thai', 700, 4.5, 431, 2, '01:00'],
    ['Soi Basil', 'thai', 900, 4.3, 220, 1, '23:00'],
    ['Little Mekong', 'thai', 1500, 4.2, 145, 2, '22:00'],
    ['Golden Orchid', 'thai', 400, 4.8, 903, 4, '23:30'],
    ['Northside Roasters', 'coffee', 950, 4.4, 310, 1, '20:00', { amenities: ['drive_through'] }],
    ['Daily Pour', 'coffee', 140, 4.2, 88, 1, '20:00'],
    ['Pit Stop Espresso', 'coffee', 1800, 4.0, 51, 1, '21:00', { amenities: ['drive_through'] }],
    ['Casa Verde', 'taco mexican', 600, 4.4, 275, 1, '22:00', { dietary: ['vegan'] }],
    ['Tacos El Faro', 'mexican taco', 800, 4.6, 590, 1, '00:00'],
  ]),
  ...createRestaurants(CHICAGO, 'America/Chicago', [
    ['Lakeshore Taqueria', 'taco mexican', 350, 4.6, 720, 1, '23:00'],
    ['El Tren', 'taco mexican', 1100, 4.3, 188, 2, '22:00'],
  ]),
  ...createRestaurants(SPARSE_TOWN, 'America/New_York', [
    ['Tbilisi Table', 'georgian', 3000, 4.7, 42, 2, '21:00'],
  ]),
];

export const FIXED_CITIES: Place[] = [
  createPlace({ ...NEW_YORK, name: 'New York', address: 'New York, United States' }),
  createPlace({ ...CHICAGO, name: 'Chicago', address: 'Illinois, United States' }),
].map(city => ({ ...city, types: ['city'], timeZone: null }));
