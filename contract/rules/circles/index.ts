export * from './cells';
export * from './schedule';
export * from './standing';
export * from './terms';
