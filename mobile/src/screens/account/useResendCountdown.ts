import { CODE_RESEND_DELAY_MS } from '@hoverbook/core/account/sign-in';
import { SECOND_MS } from '@hoverbook/core/common/time';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';

/** The seconds until another code may be requested. It keeps counting while the mail app is open. */
export function useResendCountdown(sentAtMs: number | undefined): number {
  const device = useDevice();
  const [nowMs, setNowMs] = useState(0);

  useEffect(() => {
    if (sentAtMs === undefined) return;
    const timer = setInterval(() => setNowMs(device.getTimeMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [device, sentAtMs]);

  if (sentAtMs === undefined) return 0;
  const elapsedMs = Math.max(0, nowMs - sentAtMs);
  return Math.max(0, Math.ceil((CODE_RESEND_DELAY_MS - elapsedMs) / SECOND_MS));
}
