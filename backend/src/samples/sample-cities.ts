import type { CityName, VehicleCategory } from '@fleet/contracts';

export interface SampleLine {
  name: string;
  /** Places of the bundled outline, in order to the site. */
  stops: string[];
  category: VehicleCategory;
  seats: number;
  riders: number;
}

export interface SampleCity {
  company: string;
  school: string;
  partner: string;
  /** A simulated bus is always out on the first line. The sample driver has the second. */
  companyLines: [SampleLine, SampleLine];
  publicLine: SampleLine;
  schoolLine: SampleLine;
  /** Where the people on the company's unplanned roster live. */
  homeAreas: string[];
}

export const sampleHistoryDays = 7;

const line = (
  name: string,
  category: VehicleCategory,
  seats: number,
  riders: number,
  ...stops: string[]
): SampleLine => ({ name, category, seats, riders, stops });

export const sampleCities: Record<CityName, SampleCity> = {
  cairo: {
    company: 'Sample Company Cairo',
    school: 'Sample School Cairo',
    partner: 'Sample Transport Cairo',
    homeAreas: [
      'Mohandessin',
      'Dokki',
      'Haram',
      'Faisal',
      'Shubra',
      'Imbaba',
      'Agouza',
      'Hyper One',
      'Giza Square',
      'Manial',
    ],
    companyLines: [
      line(
        'Heliopolis 1',
        'minibus',
        28,
        20,
        'Roxy',
        'Abbassia',
        'Ramses Station',
        'Zamalek',
        'Lebanon Square',
        'Smart Village',
      ),
      line(
        'Maadi 2',
        'van',
        14,
        10,
        'Maadi',
        'Giza Square',
        'Dokki',
        'Zamalek Club',
        'Smart Village',
      ),
    ],
    publicLine: line(
      'Tahrir – New Cairo',
      'minibus',
      28,
      0,
      'Tahrir Square',
      'Ramses Station',
      'Abbassia',
      'Nasr City',
      'American University in Cairo',
    ),
    schoolLine: line(
      'School bus 3',
      'van',
      14,
      0,
      'Hadayek El Maadi',
      'Maadi',
      'Degla',
      'Zahraa El Maadi',
    ),
  },
  alexandria: {
    company: 'Sample Company Alexandria',
    school: 'Sample School Alexandria',
    partner: 'Sample Transport Alexandria',
    homeAreas: [
      'Mandara',
      'Miami',
      'Sidi Bishr',
      'Victoria',
      'El Raml',
      'Agami',
      'El Dekheila',
      'El Wardian',
    ],
    companyLines: [
      line(
        'Mandara 1',
        'minibus',
        28,
        20,
        'Mandara',
        'Miami',
        'Victoria',
        'Stanley',
        'Sidi Gaber Station',
        'Smouha',
      ),
      line(
        'Agami 2',
        'van',
        14,
        10,
        'Agami',
        'El Dekheila',
        'El Wardian',
        'Raml Station',
        'Smouha',
      ),
    ],
    publicLine: line(
      'Corniche',
      'minibus',
      28,
      0,
      'Mandara',
      'Sidi Bishr',
      'Stanley',
      'Sporting',
      'Raml Station',
    ),
    schoolLine: line('School bus 3', 'van', 14, 0, 'Miami', 'Sidi Bishr', 'Victoria', 'El Raml'),
  },
};

const firstNames =
  'Salma Omar Nour Karim Mariam Youssef Hana Mostafa Aya Tarek Dina Mina Rana Hossam Yasmin Sherif Laila Amr Heba Ziad'.split(
    ' ',
  );

export const sampleName = (index: number): string =>
  `${firstNames[index % firstNames.length]} Sample`;
