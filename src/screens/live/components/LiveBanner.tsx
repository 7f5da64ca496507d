import { useNavigation } from '@react-navigation/native';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { BluetoothBanner, isBluetoothProblem } from '~/components/BluetoothBanner';
import { Banner, type BannerProps } from '~/components/ui/banner';
import type { Recording } from '~/lib/recording/recording-state';
import type { Navigation } from '~/navigation/routes';
import { WriteFailureBanner } from '~/screens/storage/WriteFailureBanner';
import {
  useBluetoothStore,
  useSensorsStore,
  useSettingsStore,
  useStorageStore,
} from '~/stores/store-hooks';
import type { PauseTrigger } from '~/types/workout';

const PAUSE_MESSAGES: Record<PauseTrigger, string> = {
  user: 'Paused. Tap Resume, or stop and start again.',
  inactivity: 'Paused after 3 minutes of rest. Start moving to resume.',
  ergLoss: 'Your erg is back. Start moving to resume.',
};

const AUTO_LOCK_HINT = `Recording continues when the phone locks. You can change ${Platform.OS === 'android' ? 'Screen timeout' : 'Auto-Lock'} in system settings.`;

interface LiveBannerProps {
  recording: Recording;
}

function renderSensorBanner(message: string, action?: BannerProps['action']): ReactElement {
  return <Banner tone="warning" icon={BluetoothSearching} message={message} action={action} />;
}

/** Live has room for one banner, so this shows the most urgent one. */
export function LiveBanner({
  recording: { status, pause, consecutiveGapSeconds },
}: LiveBannerProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const hasWriteFailure = useStorageStore((state) => state.hasWriteFailure);
  const bluetoothState = useBluetoothStore((state) => state.bluetoothState);
  const openSystemSettings = useBluetoothStore((state) => state.openSystemSettings);
  const { erg, hr } = useSensorsStore((state) => state.connections);
  const reconnectSensors = useSensorsStore((state) => state.reconnectSensors);
  const { settings, updateSettings } = useSettingsStore((state) => state);

  if (hasWriteFailure) return <WriteFailureBanner />;
  if (isBluetoothProblem(bluetoothState))
    return <BluetoothBanner problem={bluetoothState} onOpenSettings={openSystemSettings} />;
  if (status === 'waiting') {
    return renderSensorBanner('Waiting for your erg. The clock starts with its first reading.', {
      label: 'Sensors',
      onPress: () => navigation.navigate('Sensors'),
    });
  }
  if (erg.status === 'standby')
    return renderSensorBanner('No signal from your erg. Wake its monitor.', {
      label: 'Reconnect',
      onPress: reconnectSensors,
    });
  if (erg.status !== 'connected' || (!pause && consecutiveGapSeconds > 0))
    return renderSensorBanner('Reconnecting to your erg…');
  if (pause) return <Banner tone="warning" icon={Pause} message={PAUSE_MESSAGES[pause.trigger]} />;
  if (hr.status === 'reconnecting')
    return renderSensorBanner('Reconnecting to your heart-rate sensor…');
  if (settings.autoLockHintDismissed) return null;
  return (
    <Banner
      tone="primary"
      icon={Lock}
      message={AUTO_LOCK_HINT}
      action={{ label: 'Got it', onPress: () => updateSettings({ autoLockHintDismissed: true }) }}
    />
  );
}
