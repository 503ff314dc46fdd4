// A browser makes room for the keyboard by itself.
export { View as AboveKeyboard, ScrollView as FieldScrollView } from 'react-native';

function scrollIntoView(element, { above, below }) {
  element.style.scrollMargin = `${above}px 0 ${below}px`;
  element.scrollIntoView({ block: 'nearest' });
}

export const useScrollIntoView = () => scrollIntoView;

// In a browser a button takes the focus, which would close the number pad, and it waits for a click after the touch.
export const likeAKey = (onPress) => ({
  onPress,
  onMouseDown: (event) => event.preventDefault(),
  onTouchEnd(event) {
    if (!event.cancelable) return;
    event.preventDefault();
    const [{ clientX, clientY }] = event.changedTouches;
    if (event.currentTarget.contains(document.elementFromPoint(clientX, clientY))) onPress();
  },
});
