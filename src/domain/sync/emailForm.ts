import * as yup from 'yup';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailFormSchema = yup.object({
  email: yup
    .string()
    .trim()
    .required('Enter your email address.')
    .email(INVALID_EMAIL_MESSAGE)
    .matches(/@.+\./, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true }),
});
