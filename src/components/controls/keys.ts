interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault: () => void;
}

/** Returns view props that run `handlers`, which are keyed by `KeyboardEvent.key`. */
export function bindKeys(handlers: Record<string, () => void>): {
  onKeyDown: (event: KeyEvent) => void;
} {
  return {
    onKeyDown(event) {
      const handler = handlers[event.nativeEvent.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
