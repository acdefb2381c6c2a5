/** The notification permission's status. A tap asks for it, or leads to the system's settings. */
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useNotificationState } from '@/lib/queries/reminders';

import { Row } from '../ui/row';
import { permissionStep } from './permission-step';

const STATUS = {
  granted: 'Allowed',
  askable: 'Not allowed yet. Tap to allow.',
  blocked: 'Blocked. Tap to change that in settings.',
};

export function NotificationRow(): ReactNode {
  const permission = useNotificationState((state) => state.permission);
  return (
    <Row
      testID="notification-status"
      icon={permission === 'blocked' ? BellOff : Bell}
      title="Notifications"
      detail={permission ? STATUS[permission] : 'Checking…'}
      onPress={permission ? permissionStep(permission).take : undefined}
    />
  );
}
