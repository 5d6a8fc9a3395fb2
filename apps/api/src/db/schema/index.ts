export * from './accounts';
export * from './audit';
export * from './catalog';
export * from './media';
export * from './platform';
export * from './prices';
export * from './scans';
export * from './tickets';
