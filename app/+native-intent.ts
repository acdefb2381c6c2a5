/** Keeps log links away from the router. The shortcut listener takes them, once each. */
import { isLogLink } from '@/lib/rules/log-link';

export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isLogLink(path)) return path;
  return initial ? '/' : null;
}
