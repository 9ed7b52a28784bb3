export interface Speaker {
  /** Cuts off whatever is still being said, since an old prompt is worse than none. */
  say(words: string): void;
  hush(): void;
}
