// Phones do all this unaided.

export function spaceBarPress(_press: () => unknown): object {
  return {};
}

export function enterSubmits(_submit: () => unknown): object {
  return {};
}

export function rememberFocus(): () => void {
  return () => {};
}
