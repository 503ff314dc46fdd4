// A browser makes room for the keyboard by itself.
export { View as AboveKeyboard, ScrollView as FieldScrollView } from 'react-native';
