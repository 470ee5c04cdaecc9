import { closestIndexTo } from 'date-fns/closestIndexTo';
import { useEffect, useEffectEvent, useState } from 'react';

const FRAME_MS = 800;

export interface Timeline {
  times: number[];
  /** An index into `times`. Until the user moves it, it follows the clock. */
  step: number;
  goTo: (step: number) => void;
  playing: boolean;
  togglePlay: () => void;
}

interface Options {
  times: number[];
  now: number;
  mayPlay: boolean;
  /** Playback has the next time loaded while it shows this one, and waits for it. */
  loadAhead: (time: number, signal: AbortSignal) => Promise<void>;
}

export function useTimeline({ times, now, mayPlay, loadAhead }: Options): Timeline {
  const [picked, setPicked] = useState(NaN);
  const [playing, setPlaying] = useState(false);
  const step = times.includes(picked) ? times.indexOf(picked) : (closestIndexTo(now, times) ?? 0);
  const next = times.at(step + 1);
  if (playing && (!mayPlay || next === undefined)) setPlaying(false);

  const load = useEffectEvent(loadAhead);
  useEffect(() => {
    if (!playing || next === undefined) return;
    const leaving = new AbortController();
    const shownLongEnough = new Promise((resolve) => setTimeout(resolve, FRAME_MS));
    // A time that fails to load says so when it is reached.
    void Promise.allSettled([load(next, leaving.signal), shownLongEnough]).then(() => {
      if (!leaving.signal.aborted) setPicked(next);
    });
    return () => leaving.abort();
  }, [playing, next]);

  return {
    times,
    step,
    playing,
    goTo(wanted) {
      setPlaying(false);
      setPicked(times[wanted]);
    },
    togglePlay() {
      if (next === undefined) setPicked(times[0]);
      setPlaying(!playing);
    },
  };
}
