import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackButton } from '~/components/BackButton';
import { CompactReadout } from '../components/CompactReadout';
import { CompactZoneCard } from '../components/CompactZoneCard';
import { LiveActions } from '../components/LiveActions';
import { LiveBanner } from '../components/LiveBanner';
import { ZoneGauge } from '../components/ZoneGauge';
import type { LiveProps } from '../live-props';

/** For a short split-screen window beside a class video. */
export function CompactLayout(props: LiveProps): ReactElement {
  const { recording } = props;

  return (
    <View className="flex-1 gap-1.5 p-2">
      <LiveBanner recording={recording} />
      <View className="flex-1 flex-row gap-2">
        <CompactZoneCard recording={recording} />
        <CompactReadout recording={recording} />
      </View>
      <ZoneGauge {...props} />
      <View className="flex-row">
        <BackButton />
        <View className="flex-1">
          <LiveActions {...props} />
        </View>
      </View>
    </View>
  );
}
