export function codeWhereabouts(email: string, inTerminal?: boolean): string {
  return inTerminal
    ? `This server sends no mail, so the code for ${email} is printed in its terminal.`
    : `We sent six digits to ${email}. They work for ten minutes.`;
}
