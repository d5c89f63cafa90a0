import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePlayback, usePlaybackControls } from '@/features/player/PlaybackProvider';
import { isWithin } from '@/features/player/playbackState';
import { lastAtOrBefore } from '@/features/theory/bars';
import type { ChartBar } from '@/features/theory/chart';
import { useTheme } from '@/theme/ThemeScope';

import type { PanelScroll, ScrollState } from '../../layout/panelScroll';
import type { ChartLayout } from './chartLayout';

/** The page turns when the sounding row would leave fewer rows than this to read ahead. */
const ROWS_AHEAD = 2;
/** A longer step of the position is a seek, or a loop's turn. */
const SEEK_SEC = 2;
/** Keeps a loop's edge from counting as the bar beside it. */
const NEAR_SEC = 0.1;

/** The part of the panel that shows under what is pinned. It starts below 0 under the summary. */
export function visibleSpan(state: ScrollState): { top: number; bottom: number } {
  const top = state.y - state.panelTop;
  return { top, bottom: top + state.height - state.pinnedHeight };
}

/**
 * Keeps the sounding row in view until the user scrolls. Play, a seek and the Follow button
 * take it up again. Returns what a bar calls when it is tapped.
 */
export function useFollowing(
  { rows, barSize }: ChartLayout,
  chartTop: number | null,
  scroll: PanelScroll,
): (bar: ChartBar) => void {
  const playback = usePlaybackControls().store;
  const starts = useMemo(() => rows.map(({ bars }) => bars[0].startSec), [rows]);
  const shownRow = useRef(-1);

  useEffect(() => {
    if (chartTop === null) return;
    const rowAt = (sec: number): number => Math.max(lastAtOrBefore(starts, sec), 0);
    const topOf = (row: number): number => chartTop + rows[Math.min(row, rows.length - 1)].top;

    /** What should show around a row: all of its loop if that fits, and else the rows ahead. */
    function wantedSpan(row: number, room: number): { top: number; bottom: number } {
      const { loop, positionSec } = playback.getState();
      if (loop && isWithin(loop, positionSec)) {
        const top = topOf(rowAt(loop.startSec + NEAR_SEC));
        const bottom = topOf(rowAt(loop.endSec - NEAR_SEC)) + barSize.height;
        if (bottom - top <= room) return { top, bottom };
      }
      return { top: topOf(row), bottom: topOf(row + ROWS_AHEAD) + barSize.height };
    }

    function follow(animated: boolean): void {
      const { positionSec, isPlaying } = playback.getState();
      const row = rowAt(positionSec);
      const state = scroll.store.getState();
      if (row === shownRow.current || state.isUserLed) return;
      const { top, bottom } = visibleSpan(state);
      // A paused song leaves the summary in view.
      if (!isPlaying && top < -1) return;
      shownRow.current = row;

      const wanted = wantedSpan(row, bottom - top);
      if (wanted.top >= top - 1 && wanted.bottom <= bottom) return;
      // The note above the first row stays in view if there is room.
      const target = row === 0 && bottom - top > wanted.top + 2 * barSize.height ? 0 : wanted.top;
      scroll.scrollTo(state.panelTop + target, animated && Math.abs(target - top) < state.height);
    }

    shownRow.current = -1;
    follow(false);
    const stopWatchingSong = playback.subscribe((now, before) => {
      const hasJumped = Math.abs(now.positionSec - before.positionSec) > SEEK_SEC;
      if (hasJumped && !(now.loop && now.isPlaying)) scroll.store.setState({ isUserLed: false });
      if (now.isPlaying && !before.isPlaying) scroll.recall();
      // While a loop is being chosen, the bars hold still.
      else if (!now.loopChoice) follow(true);
    });
    const stopWatchingPage = scroll.store.subscribe((now, before) => {
      const isResized = now.height !== before.height && !playback.getState().loopChoice;
      if (now.recalls === before.recalls && !isResized) return;
      shownRow.current = -1;
      follow(true);
    });
    return () => {
      stopWatchingSong();
      stopWatchingPage();
    };
  }, [playback, scroll, rows, starts, barSize, chartTop]);

  // The tapped row is in view already, and must stay under the finger.
  return useCallback(
    (bar) => {
      shownRow.current = lastAtOrBefore(starts, bar.startSec);
      scroll.store.setState({ isUserLed: false });
    },
    [scroll, starts],
  );
}

/** Floats over the chart while the song plays on somewhere else. */
export function FollowButton({ scroll }: { scroll: PanelScroll }): ReactElement | null {
  const { shadows } = useTheme();
  const isUserLed = useStore(scroll.store, (state) => state.isUserLed);
  const isPlaying = usePlayback((state) => state.isPlaying && !state.loopChoice);
  if (!isUserLed || !isPlaying) return null;
  return (
    <View className="absolute bottom-3 self-center">
      <Touchable
        className="justify-center rounded-full bg-accent-fill px-5"
        style={{ boxShadow: shadows.bar }}
        onPress={scroll.recall}
      >
        <Text variant="label" tone="on-fill">
          Follow the song
        </Text>
      </Touchable>
    </View>
  );
}
