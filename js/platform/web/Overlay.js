import {Modal} from 'react-native';

/** Draws `children` above the page. react-native-web's Modal traps focus and handles Escape. */
export function Overlay({label, onDismiss, children}) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
