import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '~/components/ui/banner';
import type { Navigation } from '~/navigation/routes';
import { CompletionBanner } from '~/screens/storage/CompletionBanner';
import { useHistoryStore, useStorageStore } from '~/stores/store-hooks';

export function HomeNotices(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const notice = useHistoryStore((state) => state.completionNotice);
  const corruptValueNames = useStorageStore((state) => state.corruptValueNames);
  const removeCorruptValues = useStorageStore((state) => state.removeCorruptValues);

  return (
    <>
      {notice && (
        <CompletionBanner
          cause={notice.cause}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Review', { workoutId: notice.workoutId }),
          }}
        />
      )}
      {corruptValueNames.length > 0 && (
        <Banner
          tone="warning"
          message={`Your ${corruptValueNames.join(' and ')} couldn’t be read. Please set them again.`}
          action={{ label: 'Reset', onPress: removeCorruptValues }}
        />
      )}
    </>
  );
}
