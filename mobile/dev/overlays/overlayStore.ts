import { useSyncExternalStore } from 'react';

interface OverlayStore<Content> {
  /** Null hides the overlay. With `durationMs`, it hides by itself. */
  setContent: (content: Content | null, durationMs?: number) => void;
  getContent: () => Content | null;
  useContent: () => Content | null;
}

/** Connects a service, which is called from outside React, to the overlay that draws for it. */
export function createOverlayStore<Content>(): OverlayStore<Content> {
  const listeners = new Set<() => void>();
  let currentContent: Content | null = null;
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  function addListener(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setContent(content: Content | null, durationMs?: number): void {
    clearTimeout(hideTimer);
    hideTimer = durationMs ? setTimeout(() => setContent(null), durationMs) : undefined;
    currentContent = content;
    listeners.forEach((listener) => listener());
  }

  const getContent = (): Content | null => currentContent;

  return { setContent, getContent, useContent: () => useSyncExternalStore(addListener, getContent) };
}
