import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner, type BannerProps } from '~/components/ui/banner';

const MESSAGES = {
  recovered: 'The app closed during your workout. It was saved up to that moment.',
  timeLimit: 'Your workout was left running, so it was finished and saved.',
};

interface CompletionBannerProps extends Pick<BannerProps, 'action'> {
  cause: keyof typeof MESSAGES;
}

export function CompletionBanner({ cause, action }: CompletionBannerProps): ReactElement {
  return <Banner tone="primary" icon={Info} message={MESSAGES[cause]} action={action} />;
}
