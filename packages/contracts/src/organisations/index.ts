export * from './people';
export * from './companies';
export * from './sites';
export * from './company-requests';
export * from './partners';
export * from './vehicles';
