import type { ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export interface ScrollState {
  y: number;
  /** The height of the summary over the panel. It is 0 when they stand side by side. */
  panelTop: number;
  /** The scroll view's height, and how much of that stays pinned at its top. */
  height: number;
  pinnedHeight: number;
  /** The user has scrolled since the app last did. */
  isUserLed: boolean;
  /** Counts the times that the user has asked to be taken back to the song. */
  recalls: number;
}

/** The place of the page that holds the panels. Reading it through `store` renders nothing. */
export interface PanelScroll {
  store: StoreApi<ScrollState>;
  attach: (view: ScrollView | null) => void;
  report: (y: number) => void;
  scrollTo: (y: number, animated: boolean) => void;
  /** Shows a newly chosen panel from its start. */
  reveal: () => void;
  recall: () => void;
  /** Shows the summary, and stays there as if the user had scrolled. */
  unfold: () => void;
}

/** With this much room under the summary, a panel can be used without folding it. */
const ROOMY_PANEL = 440;
/** Events from before a command can arrive this long after it. */
const SETTLE_MS = 200;

export function hasRoomUnderSummary({ height, panelTop }: ScrollState): boolean {
  return panelTop === 0 || height - panelTop >= ROOMY_PANEL;
}

export function createPanelScroll(windowHeight: number): PanelScroll {
  const store = createStore<ScrollState>(() => ({
    y: 0,
    panelTop: 0,
    height: windowHeight,
    pinnedHeight: 0,
    isUserLed: false,
    recalls: 0,
  }));
  let view: ScrollView | null = null;
  let command: { y: number; atMs: number } | null = null;

  function scrollTo(y: number, animated: boolean): void {
    command = { y, atMs: Date.now() };
    store.setState(animated ? { isUserLed: false } : { isUserLed: false, y });
    view?.scrollTo({ y, animated });
  }

  return {
    store,
    scrollTo,
    attach(attached) {
      // Rotating makes a new page, which starts at its top.
      if (attached && attached !== view) store.setState({ y: 0, panelTop: 0, isUserLed: false });
      view = attached ?? view;
    },
    // A browser does not say who scrolls, so any move that does not near our target is the user's.
    report(y) {
      const before = store.getState().y;
      if (Math.abs(y - before) < 1) return;
      const isOurs =
        command !== null &&
        (Math.abs(y - command.y) < Math.abs(before - command.y) ||
          Date.now() - command.atMs < SETTLE_MS);
      if (!isOurs) command = null;
      store.setState(isOurs ? { y } : { y, isUserLed: true });
    },
    reveal() {
      const state = store.getState();
      scrollTo(hasRoomUnderSummary(state) ? 0 : state.panelTop, false);
    },
    recall: () => store.setState(({ recalls }) => ({ isUserLed: false, recalls: recalls + 1 })),
    unfold() {
      scrollTo(0, true);
      store.setState({ isUserLed: true });
    },
  };
}
