/** Phones press any focused control by keyboard unaided. */
export function spaceBarPress(_press: () => unknown): object {
  return {};
}
