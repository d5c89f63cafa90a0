import { useState, useSyncExternalStore } from 'react';

// Stands in for expo-audio's player.

export const players: ReturnType<typeof createPlayer>[] = [];

function createPlayer(source) {
  const listeners = new Set<() => void>();
  const player = {
    source,
    status: { playing: false, currentTime: 0, error: null },
    duration: 0,
    get currentTime() {
      return player.status.currentTime;
    },
    report(change) {
      player.status = { ...player.status, ...change };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    play: jest.fn(() => player.report({ playing: true })),
    pause: jest.fn(() => player.report({ playing: false })),
    seekTo: jest.fn(async (currentTime) => player.report({ currentTime })),
    replace: jest.fn((next) => (player.source = next)),
  };
  players.push(player);
  return player;
}

export const useAudioPlayer = (source) => useState(() => createPlayer(source))[0];

export const useAudioPlayerStatus = (player) =>
  useSyncExternalStore(player.subscribe, () => player.status);
