import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restart: (seconds: number) => void;
}

/** Counts down to a deadline, so time spent in the background counts too. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(
    () => Date.now() + initialSeconds * 1000,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }

    const interval = setInterval(() => {
      setRemainingSeconds(
        Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
      );
    }, TICK_INTERVAL_MS);

    return () => clearInterval(interval);
  }, [deadlineMs, isRunning]);

  function restart(seconds: number): void {
    setDeadlineMs(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, restart };
}
