import { useEndpoint, useMe } from '@fleet/client';
import {
  companiesApi,
  companyApi,
  driversApi,
  linesApi,
  partnersApi,
  vehiclesApi,
  type Role,
} from '@fleet/contracts';

export type StepName =
  | 'addCompany'
  | 'addPartner'
  | 'addSite'
  | 'makeLine'
  | 'offerLine'
  | 'awaitPartner'
  | 'addVehicle'
  | 'addDriver'
  | 'runLine';

export interface FirstStep {
  name: StepName;
  isDone: boolean;
}

const one = { query: { limit: 1 } };

/** What stands between this account and its first running line. Undefined while that is being read. */
export function useFirstSteps(): FirstStep[] | undefined {
  const { roles } = useMe();
  const as = (...wanted: Role[]): boolean => wanted.some((role) => roles.includes(role));
  const hasLines = as('companyAdmin', 'partner');
  const answers = [
    useEndpoint(companiesApi.list, as('operator') ? one : null),
    useEndpoint(partnersApi.list, as('operator') ? one : null),
    useEndpoint(companyApi.get, as('companyAdmin') ? {} : null),
    useEndpoint(vehiclesApi.list, as('partner') ? one : null),
    useEndpoint(driversApi.list, as('partner') ? one : null),
    useEndpoint(linesApi.list, hasLines ? { query: { limit: 1, status: 'active' } } : null),
  ] as const;
  const [companies, partners, company, vehicles, drivers, running] = answers;
  const waiting = useEndpoint(linesApi.list, running.data?.total === 0 ? { query: {} } : null);
  if ([...answers, waiting].some(({ isLoading }) => isLoading)) return undefined;
  // The pages themselves say what went wrong.
  if ([...answers, waiting].some(({ isLoadingError }) => isLoadingError)) return [];

  const lines = waiting.data?.items ?? [];
  const hasRun = Boolean(running.data?.total) || lines.some(({ status }) => status === 'paused');
  const isOffered = lines.some(
    ({ partnerId, offerState }) => partnerId && offerState !== 'declined',
  );
  const steps: [Role, StepName, unknown][] = [
    ['operator', 'addCompany', companies.data?.total],
    ['operator', 'addPartner', partners.data?.total],
    ['companyAdmin', 'addSite', hasRun || company.data?.sites],
    ['companyAdmin', 'makeLine', hasRun || lines.length],
    ['companyAdmin', 'offerLine', hasRun || isOffered],
    ['companyAdmin', 'awaitPartner', hasRun],
    ['partner', 'addVehicle', vehicles.data?.total],
    ['partner', 'addDriver', drivers.data?.total],
    ['partner', 'runLine', hasRun],
  ];
  return steps.flatMap(([role, name, done]) => (as(role) ? { name, isDone: Boolean(done) } : []));
}
