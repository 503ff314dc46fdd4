import { createContext, use, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const LABEL_ROOM = 32;
const HINT_ROOM = 40;

/** A view as tall as the window that gives way to the keyboard. Its children's room for the home bar goes under it. */
export const AboveKeyboard = (props) => (
  <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} />
);

const ScrollIntoView = createContext(null);

/** Gives a function that scrolls the FieldScrollView around a view just far enough to show it, with margins. */
export const useScrollIntoView = () => use(ScrollIntoView);

/** When the keyboard takes its room, this scrolls to the focused field and as much of `roomBelow` it as will fit. */
export function FieldScrollView({ roomBelow = HINT_ROOM, ...props }) {
  const view = useRef(null);
  const content = useRef(null);
  const offset = useRef(0);
  const viewHeight = useRef(0);

  const scrollIntoView = (target, { above, below }) =>
    target.measureLayout(content.current, (_left, top, _width, height) => {
      const least = top + height + below - viewHeight.current;
      view.current?.scrollTo({ y: Math.max(0, Math.min(top - above, Math.max(least, offset.current))) });
    });

  function reveal({ nativeEvent: { layout } }) {
    viewHeight.current = layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top - LABEL_ROOM, top + height + roomBelow - layout.height);
      if (y > offset.current) view.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollIntoView value={scrollIntoView}>
      <ScrollView
        {...props}
        ref={view}
        innerViewRef={content}
        keyboardDismissMode="interactive"
        onLayout={reveal}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      />
    </ScrollIntoView>
  );
}

/** The props of a button that stands in for a key which the number pad lacks. */
export const likeAKey = (onPress) => ({ onPress });
