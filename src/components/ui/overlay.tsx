/** A layer over the whole app. It keeps focus and screen readers inside, and Android's Back closes it. */
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

type Props = { label: string; onClose: () => void; children: ReactNode };

export function Overlay({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
