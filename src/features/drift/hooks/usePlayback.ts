import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FRAME_MS = 80;
const FRAMES = 72;

export interface Playback {
  from: number;
  to: number;
  /** The moment on show. With none, the whole drift is. */
  time?: number;
  playing: boolean;
  toggle: () => void;
  seek: (time?: number) => void;
}

/** Plays once on opening, unless the user asks for less motion, and comes to rest on the whole drift. */
export function usePlayback({ from, to }: { from: number; to: number }): Playback {
  const calm = useReducedMotion();
  const [{ time, playing }, setState] = useState<{ time?: number; playing: boolean }>(
    calm ? { playing: false } : { time: from, playing: true },
  );

  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(
      () =>
        setState(({ time: shown = from }) =>
          shown < to
            ? { time: Math.min(to, shown + (to - from) / FRAMES), playing: true }
            : { playing: false },
        ),
      FRAME_MS,
    );
    return () => clearInterval(timer);
  }, [playing, from, to]);

  return {
    from,
    to,
    time,
    playing,
    toggle: () =>
      setState({ time: time === undefined || (time >= to && !playing) ? from : time, playing: !playing }),
    seek: (moment) => setState({ time: moment, playing: false }),
  };
}
