import { type CityName, type Role, cityNames, roles } from '@fleet/contracts';

const query = new URLSearchParams(location.search);
const role = roles.find((each) => each === query.get('sample'));

/** The sample account that `?sample=driver&city=alexandria` asks this tab to enter as. */
export const sampleLink: { role: Role; city?: CityName } | undefined = role && {
  role,
  city: cityNames.find((each) => each === query.get('city')),
};
