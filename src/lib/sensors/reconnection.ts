import { waitForDelay } from '~/lib/time/delay';
import type { BleLink, BleTransport } from '~/types/bluetooth';
import type { CancelTimer, Clock } from '~/types/platform';
import type { ConnectionStatus } from '~/types/sensor';
import { RETRY_INTERVAL_MS, RETRY_PERIOD_MS, SILENCE_TIMEOUT_MS } from './sensor-timeouts';

interface ConnectionOptions {
  deviceId: string;
  transport: BleTransport;
  clock: Clock;
  signal: AbortSignal;
  /** Whether a link without data counts as lost. */
  requiresData: boolean;
  /** Called for each new link. The callee calls `reportData` whenever usable data arrives. */
  onLink: (link: BleLink, reportData: () => void) => void;
  onStatus: (status: ConnectionStatus) => void;
}

/** Keeps one device connected, one attempt at a time. Resolves after `signal` has closed the link. */
export async function maintainConnection({
  deviceId,
  transport,
  clock,
  signal,
  requiresData,
  onLink,
  onStatus,
}: ConnectionOptions): Promise<void> {
  let status: ConnectionStatus = 'disconnected';
  let isSilent = false;
  let cancelStandbyTimer: CancelTimer | undefined;

  function setStatus(nextStatus: ConnectionStatus): void {
    if (signal.aborted || nextStatus === status) return;
    status = nextStatus;
    cancelStandbyTimer?.();
    if (status === 'connecting' || status === 'reconnecting') {
      cancelStandbyTimer = clock.startTimer(() => setStatus('standby'), RETRY_PERIOD_MS);
    }
    onStatus(status);
  }

  async function superviseLink(link: BleLink): Promise<void> {
    let dataTimeMs = clock.getTimeMs();
    let cancelSilenceTimer: CancelTimer | undefined;

    function checkSilence(): void {
      cancelSilenceTimer = undefined;
      const remainingMs = dataTimeMs + SILENCE_TIMEOUT_MS - clock.getTimeMs();
      if (remainingMs > 0) {
        cancelSilenceTimer = clock.startTimer(checkSilence, remainingMs);
        return;
      }
      isSilent = true;
      // In standby the open link serves as the pending request: some ergs send nothing while idle.
      if (status !== 'standby') link.close();
    }

    function reportData(): void {
      dataTimeMs = clock.getTimeMs();
      isSilent = false;
      if (!cancelSilenceTimer) checkSilence();
      setStatus('connected');
    }

    onLink(link, reportData);
    if (requiresData) checkSilence();
    if (!isSilent) setStatus('connected');
    await link.closed;
    cancelSilenceTimer?.();
    if (status === 'connected') setStatus('reconnecting');
  }

  function attemptConnection(): Promise<BleLink | null> {
    return transport
      .connect(deviceId, { isLowPower: status === 'standby', signal })
      .catch(() => null);
  }

  setStatus('connecting');
  while (!signal.aborted) {
    const nextAttemptMs = clock.getTimeMs() + RETRY_INTERVAL_MS;
    const link = await attemptConnection();
    if (link) await superviseLink(link);
    // After a dropout the next attempt is overdue and needs no timer, which iOS may have suspended.
    await waitForDelay(clock, nextAttemptMs - clock.getTimeMs(), signal);
  }
  cancelStandbyTimer?.();
}
