type PreviewEvent = 'connectivityChanged' | 'pushMessage';

// A BroadcastChannel reaches the app both in the same window and inside the phone frame.
export function emitPreviewEvent(event: PreviewEvent): void {
  const channel = new BroadcastChannel(event);
  channel.postMessage(null);
  channel.close();
}

/** Returns a function that removes the listener. */
export function subscribeToPreviewEvent(event: PreviewEvent, listener: () => void): () => void {
  const channel = new BroadcastChannel(event);
  channel.onmessage = listener;
  return () => channel.close();
}
