import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { HealthProblem } from '~/components/HealthProblem';
import { Screen } from '~/components/Screen';
import { Card } from '~/components/ui/card';
import { LinkRow, RowContent } from '~/components/ui/list-row';
import { OptionSelector } from '~/components/ui/option-selector';
import { Section } from '~/components/ui/section';
import { SwitchRow } from '~/components/ui/switch-row';
import { Text } from '~/components/ui/text';
import type { ScreenProps } from '~/navigation/routes';
import { useHealthStore, useSettingsStore, useUploadStore } from '~/stores/store-hooks';
import { SPEED_UNITS } from '~/types/settings';
import { MusicSetting } from './components/MusicSetting';

const UNIT_OPTIONS = SPEED_UNITS.map((unit) => ({ value: unit, label: unit }));

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { settingStatus, setHealthEnabled } = useHealthStore((state) => state);
  const destination = useUploadStore((state) => state.destination);

  return (
    <Screen title="Settings">
      <Section title="During a workout" className="pb-3">
        <MusicSetting />
        <Card className="py-2">
          <RowContent icon={Gauge} title="Bike speed" detail="And distance">
            <OptionSelector
              label="Bike speed unit"
              options={UNIT_OPTIONS}
              value={settings.speedUnit}
              onChange={(speedUnit) => updateSettings({ speedUnit })}
              className="w-[136px]"
            />
          </RowContent>
        </Card>
      </Section>
      <Section title="After a workout" className="pb-3">
        <SwitchRow
          icon={Heart}
          title="Save to Health"
          detail={settingStatus === 'busy' ? 'Asking for access…' : 'Adds each finished workout'}
          isOn={settings.healthEnabled}
          disabled={settingStatus === 'busy'}
          onChange={(isOn) => void setHealthEnabled(isOn)}
        />
        <HealthProblem status={settingStatus} />
        <SwitchRow
          icon={CloudUpload}
          title="Upload"
          badge={{ label: 'Beta', tone: 'primary' }}
          detail="Send workouts to your own link"
          isOn={settings.uploadBetaEnabled}
          onChange={(uploadBetaEnabled) => updateSettings({ uploadBetaEnabled })}
        />
        {settings.uploadBetaEnabled && (
          <LinkRow
            icon={Link}
            title="Upload link"
            detail={destination ? new URL(destination.url).host : 'Not set'}
            onPress={() => navigation.navigate('UploadLink')}
          />
        )}
      </Section>
      <Section title="About">
        <Card className="gap-2">
          <Text>
            Thresholds and zones are estimates. Row and ski use cycling formulas that have not been
            validated for those sports.
          </Text>
          <Text>No account and no ads. Your history and sensors are stored on this phone.</Text>
          <Text>
            Classes are not included. Zonewheel is independent and is not endorsed by any erg, class
            or phone maker.
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}
