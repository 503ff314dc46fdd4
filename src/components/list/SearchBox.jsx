import { TextInput } from 'react-native-paper';
import { Input } from '../form/Box';

export const SearchBox = ({ label = 'Search', value, onChange, ...props }) => (
  <Input
    {...props}
    accessibilityLabel={label}
    placeholder={label}
    value={value}
    onChangeText={onChange}
    icon="magnify"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    maxLength={200}
    right={
      value ? <TextInput.Icon icon="close" accessibilityLabel="Clear" onPress={() => onChange('')} /> : null
    }
  />
);
