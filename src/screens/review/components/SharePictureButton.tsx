import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { StatusMessage } from '~/components/ui/status-message';
import { useSettingsStore, useSharingStore } from '~/stores/store-hooks';
import type { Workout } from '~/types/workout';
import { RecapCard } from './RecapCard';

interface SharePictureButtonProps {
  workout: Workout;
}

export function SharePictureButton({ workout }: SharePictureButtonProps): ReactElement {
  const { job, sharePicture } = useSharingStore((state) => state);
  const speedUnit = useSettingsStore((state) => state.settings.speedUnit);
  const cardRef = useRef<View>(null);
  const [isCardMounted, setIsCardMounted] = useState(false);
  const status = job?.workoutId === workout.id && job.format === 'png' ? job.status : null;

  async function captureCard(): Promise<void> {
    // The layout event precedes the frame in which the native views are drawn.
    await new Promise(requestAnimationFrame);
    if (cardRef.current) await sharePicture(workout, cardRef.current);
    setIsCardMounted(false);
  }

  return (
    <>
      {status === 'failed' && (
        <StatusMessage tone="destructive" message="The picture couldn’t be shared. Try again." />
      )}
      <Button
        size="large"
        icon={status === 'done' ? Check : Share}
        label={isCardMounted ? 'Preparing picture…' : 'Share picture'}
        disabled={isCardMounted || job?.status === 'busy'}
        onPress={() => setIsCardMounted(true)}
      />
      {isCardMounted && (
        // The card is moved off screen, because iOS captures a transparent view as an empty image.
        <View aria-hidden className="absolute bottom-0 left-[-10000px]">
          <View ref={cardRef} collapsable={false} onLayout={() => void captureCard()}>
            <RecapCard workout={workout} speedUnit={speedUnit} />
          </View>
        </View>
      )}
    </>
  );
}
