import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '~/components/ui/banner';
import type { Navigation } from '~/navigation/routes';
import { useHistoryStore, useStorageStore } from '~/stores/store-hooks';

const COMPLETION_MESSAGES = {
  recovered: 'The app closed during your workout. It was saved up to that moment.',
  timeLimit: 'Your workout was left running, so it was finished and saved.',
};

export function HomeNotices(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const notice = useHistoryStore((state) => state.completionNotice);
  const corruptValueNames = useStorageStore((state) => state.corruptValueNames);
  const removeCorruptValues = useStorageStore((state) => state.removeCorruptValues);

  return (
    <>
      {notice && (
        <Banner
          tone="primary"
          icon={Info}
          message={COMPLETION_MESSAGES[notice.cause]}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Review', { workoutId: notice.workoutId }),
          }}
        />
      )}
      {corruptValueNames.length > 0 && (
        <Banner
          tone="warning"
          message={`Your ${corruptValueNames.join(' and ')} couldn’t be read. Everything else is intact.`}
          action={{ label: 'Reset', onPress: removeCorruptValues }}
        />
      )}
    </>
  );
}
