import type { ConnectionStatus } from '~/types/sensor';
import type { BadgeProps } from './ui/badge';

export const CONNECTION_BADGES: Record<ConnectionStatus, BadgeProps> = {
  disconnected: { label: 'Disconnected', tone: 'secondary' },
  connecting: { label: 'Connecting…', tone: 'primary' },
  connected: { label: 'Connected', tone: 'success' },
  reconnecting: { label: 'Reconnecting…', tone: 'warning' },
  standby: { label: 'No signal', tone: 'warning' },
};
