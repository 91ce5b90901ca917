const ZERO_WIDTH_SPACE = "\u200B";

/** Lets a line break before each "@" and "." of `email`, where it would otherwise break inside a word. */
export function addEmailBreakPoints(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
