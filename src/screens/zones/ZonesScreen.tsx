import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { MachineSelector } from '~/components/MachineSelector';
import { Screen } from '~/components/Screen';
import { ThresholdCard } from '~/components/ThresholdCard';
import { Banner } from '~/components/ui/banner';
import { LinkRow } from '~/components/ui/list-row';
import { Note } from '~/components/ui/note';
import { Section } from '~/components/ui/section';
import { ZoneTableCard } from '~/components/ZoneTableCard';
import { THRESHOLD_SOURCE_NAMES } from '~/lib/format/labels';
import { isRetestDue } from '~/lib/zones/threshold';
import type { ScreenProps } from '~/navigation/routes';
import { useLifecycleStore } from '~/stores/store-hooks';
import { useSelectedMachine } from '../use-selected-machine';
import { ThresholdHistory } from './components/ThresholdHistory';

const UNVALIDATED_NOTES = {
  row: 'Row zones come from a cycling formula that has not been validated for rowing.',
  ski: 'Ski zones come from a cycling formula that has not been validated for skiing.',
};

export function ZonesScreen({ navigation }: ScreenProps<'Zones'>): ReactElement {
  const { machineSettings, selectMachine, isWorkoutActive } = useSelectedMachine();
  const nowMs = useLifecycleStore((state) => state.nowMs);
  const { machine, history } = machineSettings;

  return (
    <Screen title="Zones">
      <MachineSelector value={machine} onChange={selectMachine} disabled={isWorkoutActive} />
      <ThresholdCard settings={machineSettings} nowMs={nowMs} />
      {isRetestDue(machineSettings, nowMs) && (
        <Banner
          tone="primary"
          icon={CalendarClock}
          message="This threshold is over six weeks old. A new test keeps your zones accurate."
        />
      )}
      {history.length > 0 && <ZoneTableCard settings={machineSettings} />}
      {machine !== 'bike' && <Note>{UNVALIDATED_NOTES[machine]}</Note>}
      <Section
        title={history.length > 0 ? 'Update your zones' : 'Choose a method'}
        className="pt-1"
      >
        {isWorkoutActive ? (
          <Note>
            Finish your workout before you take a test. New zones apply from your next workout.
          </Note>
        ) : (
          <>
            <LinkRow
              icon={Timer}
              title={THRESHOLD_SOURCE_NAMES.test20}
              detail="The better estimate"
              onPress={() => navigation.navigate('TestBriefing', { testType: 'test20' })}
            />
            <LinkRow
              icon={Zap}
              title={THRESHOLD_SOURCE_NAMES.test8}
              detail="Shorter, gives a provisional estimate"
              onPress={() => navigation.navigate('TestBriefing', { testType: 'test8' })}
            />
          </>
        )}
        <LinkRow
          icon={Pencil}
          title="Enter an earlier result"
          detail="Average watts from a 20-minute test"
          onPress={() => navigation.navigate('ManualEntry')}
        />
      </Section>
      {history.length > 1 && <ThresholdHistory settings={machineSettings} nowMs={nowMs} />}
    </Screen>
  );
}
