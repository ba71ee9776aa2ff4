import { useEffect, useState } from 'react';

// Android counts two taps within 300 ms as a double tap.
const COOLDOWN_MS = 400;

/** For disabling a button that appears where another was just tapped, until a double tap is over. */
export function useTapCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
