// A browser makes room for the keyboard by itself.
export { View as AboveKeyboard, ScrollView as FieldScrollView } from 'react-native';

function scrollIntoView(element, { above, below }) {
  element.style.scrollMargin = `${above}px 0 ${below}px`;
  element.scrollIntoView({ block: 'nearest' });
}

export const useScrollIntoView = () => scrollIntoView;

// A browser would wait for a click after the touch.
export const likeAKey = (onPress) => ({
  onPress,
  onTouchEnd(event) {
    if (!event.cancelable) return;
    event.preventDefault();
    const [{ clientX, clientY }] = event.changedTouches;
    if (event.currentTarget.contains(document.elementFromPoint(clientX, clientY))) onPress();
  },
});
