// Plain data only: this module loads no picture library.
export * from './data/market';
export * from './data/printings';
