import { useSyncExternalStore } from 'react';

// A browser has no event for its text size, so a box one rem wide is watched.
const probe = document.createElement('div');
probe.style.cssText = 'position:fixed;width:1rem;height:1px;visibility:hidden';
document.body.append(probe);

let scale = probe.offsetWidth / 16;

function subscribe(onChange: () => void): () => void {
  const observer = new ResizeObserver(([entry]) => {
    scale = entry.contentRect.width / 16;
    onChange();
  });
  observer.observe(probe);
  return () => observer.disconnect();
}

export function useTextScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}
