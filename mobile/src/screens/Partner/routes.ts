import type { Screens } from '../../navigation/types';

export const partnerScreens = {} satisfies Partial<Screens>;
