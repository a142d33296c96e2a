import type { createStore } from 'jotai/vanilla';

/** The jotai store that services write and screens read. */
export type AtomStore = ReturnType<typeof createStore>;
