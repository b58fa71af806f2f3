export function onWakeUp(wake: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', () => wake(), { signal });
  document.addEventListener('visibilitychange', () => document.hidden || wake(), { signal });
  return () => listening.abort();
}
