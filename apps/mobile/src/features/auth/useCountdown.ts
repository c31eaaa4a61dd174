import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Counts down against the clock, so that time spent in the SMS app counts too. */
export function useCountdown() {
  const [deadlineMs, setDeadlineMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function startCountdown(seconds: number) {
    setDeadlineMs(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, startCountdown };
}
