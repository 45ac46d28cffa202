/** The sign-in fields, found by the hints that a password manager goes by. */
export const EMAIL_FIELD = 'input:is([autocomplete=username], [autocomplete=email])';
export const PASSWORD_FIELD = 'input[autocomplete=current-password]';
