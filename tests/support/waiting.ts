export const waitForDelay = (durationMs) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

/** Retries `assertion` until it stops throwing, and returns its value. */
export async function waitUntil(assertion, timeoutMs = 10_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await waitForDelay(10);
    }
  }
}
