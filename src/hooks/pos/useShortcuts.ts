/** Handlers by `KeyboardEvent.key`. `Character` stands for any printable key typed outside a field. */
export type Shortcuts = Partial<Record<string, (() => unknown) | false>>;

/** React Native reports no hardware keys outside a text field, so a phone has no shortcuts. */
export function useShortcuts(_shortcuts: Shortcuts, _options?: { isInSheet: boolean }): void {}
