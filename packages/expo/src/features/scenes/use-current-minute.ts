import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the current time, renewed once a minute. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
