/** Getting at the database. On a phone the app always has its storage to itself. */

export type StorageAccess = {
  /** Resolves once the storage is ours. Calls `onBusy` if that means waiting for someone else. */
  claim: (onBusy: () => void) => Promise<void>;
  /** Opens the database with `open`, riding out failures that are known to pass. */
  open: (open: () => Promise<void>) => Promise<void>;
  /** Starts over after a failed launch. */
  retry: (launch: () => void) => void;
};

export const storageAccess: StorageAccess = {
  claim: () => Promise.resolve(),
  open: (open) => open(),
  retry: (launch) => launch(),
};
