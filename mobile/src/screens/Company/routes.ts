import type { Screens } from '../../navigation/types';
import { CompanyPlanScreen } from './CompanyPlanScreen';
import { HomePinScreen } from './HomePinScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    CompanyPlan: { planId: string };
    HomePin: { staffId: string };
  }
}

export const companyScreens = {
  CompanyPlan: CompanyPlanScreen,
  HomePin: HomePinScreen,
} satisfies Partial<Screens>;
