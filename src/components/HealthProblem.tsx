import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { HealthStatus } from '~/types/export';
import { StatusMessage } from './ui/status-message';

const isAndroid = Platform.OS === 'android';

const MESSAGES: Partial<Record<HealthStatus, string>> = {
  denied: `Health access off. Allow Zonewheel in ${isAndroid ? 'Health Connect' : 'the Health app'}, then try again.`,
  unavailable: isAndroid
    ? 'Health Connect is missing or out of date. Get it from Google Play, then try again.'
    : 'Health isn’t available on this device.',
  failed: 'Health didn’t respond, and nothing was saved. Try again.',
};

interface HealthProblemProps {
  status: HealthStatus | null | undefined;
}

export function HealthProblem({ status }: HealthProblemProps): ReactElement | null {
  const message = status && MESSAGES[status];

  return message ? <StatusMessage tone="destructive" message={message} /> : null;
}
