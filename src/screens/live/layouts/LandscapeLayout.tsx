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

export function LandscapeLayout(props: LiveProps): ReactElement {
  return (
    <View className="flex-1 flex-row gap-3 px-4 py-2">
      <View className="flex-1 gap-1.5">
        <LiveBanner recording={props.recording} />
        <ZoneCard {...props} />
        <ZoneGauge {...props} />
      </View>
      <View className="flex-1 gap-1.5">
        <LiveHeader {...props} />
        <EffortCard {...props} />
        <MetricTiles {...props} isExpanded />
        <MusicBar />
        <LiveActions {...props} />
      </View>
    </View>
  );
}
