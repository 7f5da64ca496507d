import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Button } from '~/components/ui/button';
import { StatusMessage } from '~/components/ui/status-message';
import type { Navigation } from '~/navigation/routes';
import { useUploadStore } from '~/stores/store-hooks';
import type { Workout } from '~/types/workout';

const FALLBACK_HINT = 'You can also use Export FIT and upload the file yourself.';

interface UploadActionProps {
  workout: Workout;
}

export function UploadAction({
  workout: { id, uploadState, uploadMessage },
}: UploadActionProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { destination, uploadingWorkoutIds, uploadWorkout } = useUploadStore((state) => state);
  const buttonProps = {
    variant: 'secondary',
    icon: CloudUpload,
    className: 'min-h-12',
    onPress: () => void uploadWorkout(id),
  } as const;

  if (uploadState === 'done')
    return (
      <Button
        {...buttonProps}
        icon={Check}
        tone="success"
        label="Uploaded"
        disabled
        className="min-h-12 opacity-100"
      />
    );
  if (uploadingWorkoutIds.includes(id))
    return <Button {...buttonProps} label="Uploading…" disabled />;
  if (!destination)
    return (
      <Button
        {...buttonProps}
        label="Set up upload"
        onPress={() => navigation.navigate('UploadLink')}
      />
    );
  if (uploadState === 'none') return <Button {...buttonProps} label="Upload" />;

  const isPending = uploadState === 'pending';
  const sentences = isPending
    ? ['Upload pending.', uploadMessage, 'Zonewheel tries again the next time you open it.']
    : ['Upload failed.', uploadMessage];
  return (
    <>
      <Button {...buttonProps} label="Retry upload" />
      <StatusMessage
        tone={isPending ? 'warning' : 'destructive'}
        message={[...sentences, FALLBACK_HINT].filter(Boolean).join(' ')}
      />
    </>
  );
}
