import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '~/components/ui/banner';
import { Note } from '~/components/ui/note';
import { SwitchRow } from '~/components/ui/switch-row';
import { useMusicStore, useSettingsStore } from '~/stores/store-hooks';

export function MusicSetting(): ReactElement {
  const musicEnabled = useSettingsStore((state) => state.settings.musicEnabled);
  const access = useMusicStore((state) => state.access);
  const setMusicEnabled = useMusicStore((state) => state.setMusicEnabled);

  return (
    <>
      <SwitchRow
        icon={Music}
        title="Music controls"
        detail="Show and control your music app"
        isOn={musicEnabled}
        onChange={setMusicEnabled}
      />
      {access === 'denied' && (
        <Banner
          tone="warning"
          message="Music access is off, so the music bar is hidden."
          action={{ label: 'Allow', onPress: () => setMusicEnabled(true) }}
        />
      )}
      {Platform.OS === 'android' && access !== 'granted' && (
        <Note>Android calls this notification access. Zonewheel reads no notifications.</Note>
      )}
    </>
  );
}
