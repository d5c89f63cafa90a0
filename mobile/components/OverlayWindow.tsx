import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayWindowProps {
  label: string;
  /** Android's back button, Escape, or VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A clear layer over the whole app, which fades in and keeps the focus. */
export function OverlayWindow({ label, onClose, children }: OverlayWindowProps): ReactElement {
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
