import { object, string } from 'yup';
import { SIGN_IN_NAME_MAX_LENGTH } from '#protocol/sign-in';

export const credentialsSchema = object({
  username: string()
    .trim()
    .required('Enter your username or e-mail address.')
    .max(SIGN_IN_NAME_MAX_LENGTH, 'That is too long to be a username.'),
  password: string().required('Enter your password.'),
});
