import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EffortCard } from '../components/EffortCard';
import { LiveActions } from '../components/LiveActions';
import { LiveBanner } from '../components/LiveBanner';
import { LiveHeader } from '../components/LiveHeader';
import { MetricTiles } from '../components/MetricTiles';
import { MusicBar } from '../components/MusicBar';
import { ZoneCard } from '../components/ZoneCard';
import { ZoneGauge } from '../components/ZoneGauge';
import type { LiveProps } from '../live-props';

export function PortraitLayout(props: LiveProps): ReactElement {
  const { recording, isDense } = props;

  return (
    <>
      <View className={isDense ? 'px-2' : 'border-b border-rule px-4 py-1.5'}>
        <LiveHeader {...props} />
      </View>
      <View className={isDense ? 'flex-1 gap-1.5 px-1.5' : 'flex-1 gap-2 p-4'}>
        <LiveBanner recording={recording} />
        {recording.test && <EffortCard {...props} />}
        <ZoneCard {...props} />
        <ZoneGauge {...props} />
        {!recording.test && <EffortCard {...props} />}
        <MetricTiles {...props} />
        <MusicBar />
      </View>
      <View className={isDense ? 'p-1.5' : 'border-t border-outline px-4 py-3'}>
        <LiveActions {...props} />
      </View>
    </>
  );
}
