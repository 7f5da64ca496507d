import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeArea } from '~/components/SafeArea';
import { Banner } from '~/components/ui/banner';
import { Skeleton } from '~/components/ui/skeleton';
import { useStorageStore } from '~/stores/store-hooks';

/** The heights of the blocks on Home. */
const SKELETON_HEIGHTS = [48, 120, 56, 222];

export function LoadingScreen(): ReactElement {
  const hasFailed = useStorageStore((state) => state.loadStatus === 'failed');
  const loadStoredData = useStorageStore((state) => state.loadStoredData);

  return (
    <SafeArea>
      <View className="w-full max-w-[640px] gap-3 self-center px-4 pt-[72px]">
        {hasFailed ? (
          <Banner
            tone="destructive"
            message="Your saved data couldn’t be read. Nothing has been changed."
            action={{ label: 'Retry', onPress: () => void loadStoredData() }}
          />
        ) : (
          SKELETON_HEIGHTS.map((height) => <Skeleton key={height} height={height} />)
        )}
      </View>
    </SafeArea>
  );
}
