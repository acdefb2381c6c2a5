/** Guards a page against a browser's own ways out. A phone has none: its Back goes through the router. */
export type ExitGuard = {
  /** Whether leaving now would lose something. */
  holds: () => boolean;
  /** Asks the owner. After a yes, `holds` must be false. */
  mayLeave: () => Promise<boolean>;
};

export function useBrowserExit(_guard: ExitGuard): void {}
