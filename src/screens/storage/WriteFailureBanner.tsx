import type { ReactElement } from 'react';
import { Banner } from '~/components/ui/banner';
import { useStorageStore } from '~/stores/store-hooks';

export function WriteFailureBanner(): ReactElement | null {
  const hasWriteFailure = useStorageStore((state) => state.hasWriteFailure);
  const retryWrites = useStorageStore((state) => state.retryWrites);

  if (!hasWriteFailure) return null;
  return (
    <Banner
      tone="destructive"
      message="Couldn’t save. Keep the app open and free up some space."
      action={{ label: 'Retry', onPress: () => void retryWrites() }}
    />
  );
}
