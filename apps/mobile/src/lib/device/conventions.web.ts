/** A browser's Intl follows the user's settings by itself. */
export function followPhoneConventions(): void {}
