/** The one step that leads to notifications being allowed, from wherever they stand. */
import { askToNotify } from '@/lib/actions/notifications';
import type { Permission } from '@/lib/device/notifications/notifier';
import { openSystemSettings } from '@/lib/device/system-settings';
import { ask, attempt } from '@/lib/store';

const IN_A_BROWSER = {
  title: 'Notifications in your browser',
  message:
    'Select the icon to the left of the address bar, open the site’s settings, and set Notifications to Allow.',
};

export function permissionStep(permission: Permission): { label: string; take: () => void } {
  if (permission === 'askable') {
    return {
      label: 'Allow notifications',
      take: () => void attempt(askToNotify(), 'Couldn’t ask for permission. Try again.'),
    };
  }
  const open = openSystemSettings;
  if (!open) return { label: 'Browser settings', take: () => void ask(IN_A_BROWSER) };
  return {
    label: 'Open settings',
    take: () => void attempt(open(), 'Couldn’t open Settings. Open it from your home screen.'),
  };
}
