import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Simulator } from '../simulator/simulator';
import { ControlRow, type Control } from './ControlRow';

const DEFAULT_FIXED_WATTS = 200;
const WATTS_STEP = 20;

export interface SimulatorControlsProps {
  simulator: Simulator;
  onLoadSampleHistory: () => void;
}

export function SimulatorControls({
  simulator,
  onLoadSampleHistory,
}: SimulatorControlsProps): ReactElement {
  const state = useStore(simulator);
  const watts = state.fixedWatts || DEFAULT_FIXED_WATTS;

  function createChoice<Key extends keyof typeof state>(
    label: string,
    key: Key,
    value: (typeof state)[Key],
  ): Control {
    return {
      label,
      isActive: state[key] === value,
      onPress: () => simulator.setState({ [key]: value }),
    };
  }

  /** The control is active while `key` is false. */
  function createFaultToggle(
    label: string,
    key: 'isErgReachable' | 'isStrapReachable' | 'hasPermissions',
  ): Control {
    return {
      label,
      isActive: !state[key],
      onPress: () => simulator.setState({ [key]: !state[key] }),
    };
  }

  return (
    <View className="gap-1 px-4 pb-2">
      <ControlRow
        title="Athlete"
        controls={[
          createChoice('Intervals', 'fixedWatts', null),
          createChoice('Stop', 'fixedWatts', 0),
          createChoice('Less', 'fixedWatts', watts - WATTS_STEP),
          createChoice(`${watts} W`, 'fixedWatts', watts),
          createChoice('More', 'fixedWatts', watts + WATTS_STEP),
          createChoice('Sprint', 'fixedWatts', 1200),
        ]}
      />
      <ControlRow
        title="Skip"
        controls={[1, 5, 20, 60].map((minutes) => ({
          label: `${minutes} min`,
          onPress: () => void state.skipTime(minutes * 60),
        }))}
      />
      <ControlRow
        title="Bluetooth"
        controls={[
          createChoice('On', 'bluetoothState', 'on'),
          createChoice('Off', 'bluetoothState', 'off'),
          createChoice('Denied', 'bluetoothState', 'denied'),
          createFaultToggle('Drop erg', 'isErgReachable'),
          createFaultToggle('Drop strap', 'isStrapReachable'),
        ]}
      />
      <ControlRow
        title="Server"
        controls={[
          createChoice('Accepts', 'uploadBehavior', 'done'),
          createChoice('Offline', 'uploadBehavior', 'offline'),
          createChoice('Rejects', 'uploadBehavior', 'failed'),
          createChoice('Hangs', 'uploadBehavior', 'hang'),
        ]}
      />
      <ControlRow
        title="Phone"
        controls={[
          { label: 'Load sample history', onPress: onLoadSampleHistory },
          createFaultToggle('Deny Health and music', 'hasPermissions'),
        ]}
      />
    </View>
  );
}
