import type { ReactElement } from 'react';
import type { Tone } from './palette';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface StatusMessageProps {
  message: string;
  tone: Tone;
}

/** The outcome of an action or the error of a field, shown beside it. */
export function StatusMessage({ message, tone }: StatusMessageProps): ReactElement {
  useAnnouncement(message);

  return (
    <Text variant="caption" tone={tone}>
      {message}
    </Text>
  );
}
