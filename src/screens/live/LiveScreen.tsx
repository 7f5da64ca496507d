import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeArea } from '~/components/SafeArea';
import { MaxFontScaleContext } from '~/components/ui/text';
import { useLayoutSize } from '~/components/ui/use-layout-size';
import type { ScreenProps } from '~/navigation/routes';
import { useRecordingSnapshot, useRecordingStore } from '~/stores/store-hooks';
import { CompactLayout } from './layouts/CompactLayout';
import { LandscapeLayout } from './layouts/LandscapeLayout';
import { PortraitLayout } from './layouts/PortraitLayout';
import { selectLayout } from './layouts/select-layout';

const LAYOUTS = { portrait: PortraitLayout, landscape: LandscapeLayout, compact: CompactLayout };

/** Live never scrolls, so its text follows the system font scale only as far as the layout allows. */
const MAX_FONT_SCALE = 1.2;

export function LiveScreen({ navigation }: ScreenProps<'Live'>): ReactElement {
  const recording = useRecordingSnapshot();
  const finishedWorkoutId = useRecordingStore((state) => state.finishedWorkoutId);
  const shouldLeave = useIsFocused() && recording === null;
  const { size, handleLayout } = useLayoutSize(useWindowDimensions());
  const { name, isDense } = selectLayout(size);
  const Layout = LAYOUTS[name];

  useEffect(() => {
    if (!shouldLeave) return;
    if (finishedWorkoutId) navigation.replace('Review', { workoutId: finishedWorkoutId });
    else navigation.popTo('Home');
  }, [shouldLeave, finishedWorkoutId, navigation]);

  return (
    <SafeArea>
      <MaxFontScaleContext value={isDense ? 1 : MAX_FONT_SCALE}>
        <View className="flex-1" onLayout={handleLayout}>
          {recording && <Layout recording={recording} isDense={isDense} />}
        </View>
      </MaxFontScaleContext>
    </SafeArea>
  );
}
