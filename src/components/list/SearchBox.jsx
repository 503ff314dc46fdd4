import { memo, startTransition, useState } from 'react';
import { TextInput } from 'react-native-paper';
import { Input } from '../form/Box';

/** It starts from `value` and then holds its own text, so a letter shows at once, however long the results take to draw. */
export const SearchBox = memo(function SearchBox({ label = 'Search', value = '', onChange, autoFocus }) {
  const [text, setText] = useState(value);
  function type(typed) {
    setText(typed);
    startTransition(() => onChange(typed));
  }
  return (
    <Input
      accessibilityLabel={label}
      placeholder={label}
      value={text}
      onChangeText={type}
      icon="magnify"
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      right={
        text ? <TextInput.Icon icon="close" accessibilityLabel="Clear" onPress={() => type('')} /> : null
      }
    />
  );
});
