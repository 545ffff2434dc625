/** Resolves in a later task, so that touches and rendering run between two steps of long work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
