/** The app has no deep links: whichever link opens it, it starts on Connect or stays where it is. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
