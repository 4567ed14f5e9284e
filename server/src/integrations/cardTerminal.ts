export type CardTerminal = object;
