import { useEffect, useState } from 'react';
import { Animated, Keyboard, Modal, useAnimatedValue } from 'react-native';

// iOS drops a modal that opens or closes while another move is under way. So this one makes no move of iOS's own, and
// waits a moment for any that it replaces.
const TURN_MS = 80;
const FADE_IN = { toValue: 1, duration: 150, useNativeDriver: true };
const ANY_WAY_UP = ['portrait', 'portrait-upside-down', 'landscape'];

/** Covers the whole app for as long as it is rendered. Android's Back calls `onClose`. */
export function Overlay({ onClose, children }) {
  const [visible, setVisible] = useState(false);
  const opacity = useAnimatedValue(0);
  useEffect(() => {
    // A keyboard that is already up would go unnoticed by what is inside, and could not be called back afterwards.
    Keyboard.dismiss();
    const timer = setTimeout(() => setVisible(true), TURN_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (visible) Animated.timing(opacity, FADE_IN).start();
  }, [visible, opacity]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_WAY_UP}
      visible={visible}
      onRequestClose={onClose}
    >
      <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>
    </Modal>
  );
}
