import { TextField } from './Fields';

export const EmailField = (props) => (
  <TextField
    name="email"
    label="Email"
    icon="email-outline"
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
