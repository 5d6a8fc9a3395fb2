export {
  addAllToCollection,
  collect,
  isInCollection,
  uncollect,
  useInCollection,
} from './collecting';
export { defineDestination, followers, moveTo, type Revision } from './destinations';
export {
  deleteFromHistory,
  openFromHistory,
  useCandidates,
  useScanHistory,
  useScanPhoto,
} from './history';
export {
  addPhoto,
  addReply,
  retryPhoto,
  useUpload,
  type PhotoToScan,
  type ScanSettings,
  type Upload,
  type UploadState,
} from './photos';
export {
  isCounted,
  isSettled,
  LIST,
  rangeOf,
  scanIdOf,
  tallyOf,
  valueOfScanned,
  type Destination,
  type Scanned,
  type Settled,
  type Tally,
} from './record';
export { refreshScanned, useScannedUpkeep } from './refresh';
export { removeScanned } from './remove';
export { addCard, revise, settle, type Choice } from './revise';
export {
  allScanned,
  scannedFor,
  scannedOf,
  updateRecords,
  usePageCards,
  useScanList,
  useScanned,
  useScannedFor,
  useTally,
  useUnfinished,
} from './store';
