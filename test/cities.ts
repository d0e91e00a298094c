/** The cities of a test database, with their GeoNames ids. */
export const TEST_CITIES = {
  leeds: {
    id: 2644688,
    name: 'Leeds',
    region: 'England',
    country: 'United Kingdom',
    population: 455123,
    latitude: 53.79648,
    longitude: -1.54785,
  },
  /** 13 km from Leeds. */
  bradford: {
    id: 2654993,
    name: 'Bradford',
    region: 'England',
    country: 'United Kingdom',
    population: 299310,
    latitude: 53.79391,
    longitude: -1.75206,
  },
  /** 35 km from Leeds. */
  york: {
    id: 2633352,
    name: 'York',
    region: 'England',
    country: 'United Kingdom',
    population: 153717,
    latitude: 53.95763,
    longitude: -1.08271,
  },
  /** 57 km from Leeds. */
  manchester: {
    id: 2643123,
    name: 'Manchester',
    region: 'England',
    country: 'United Kingdom',
    population: 395515,
    latitude: 53.48095,
    longitude: -2.23743,
  },
  /** 148 km from Leeds. */
  birmingham: {
    id: 2655603,
    name: 'Birmingham',
    region: 'England',
    country: 'United Kingdom',
    population: 984333,
    latitude: 52.48142,
    longitude: -1.89983,
  },
  /** 272 km from Leeds. */
  london: {
    id: 2643743,
    name: 'London',
    region: 'England',
    country: 'United Kingdom',
    population: 7556900,
    latitude: 51.50853,
    longitude: -0.12574,
  },
  /** 9391 km from Leeds. */
  tokyo: {
    id: 1850147,
    name: 'Tokyo',
    region: 'Tokyo',
    country: 'Japan',
    population: 8336599,
    latitude: 35.6895,
    longitude: 139.69171,
  },
};
