import { TextField } from '../../../Components';

export default function UsernameField(props) {
  return (
    <TextField
      name="username"
      label="Username or e-mail"
      autofill="username"
      inputMode="email"
      {...props}
    />
  );
}
