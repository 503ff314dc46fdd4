import { Modal } from 'react-native';

export const Overlay = ({ onClose, children }) => (
  <Modal transparent animationType="fade" onRequestClose={onClose}>
    {children}
  </Modal>
);
