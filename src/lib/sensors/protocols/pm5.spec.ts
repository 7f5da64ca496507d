import {
  encodePm5AdditionalStatus,
  encodePm5GeneralStatus,
  encodePm5StrokeData,
} from '../../../../dev/simulator/packet-encoders';
import { createPm5Protocol } from './pm5';

function createMonitor(boundMachine = 'row') {
  const protocol = createPm5Protocol({
    getMachine: () => boundMachine,
    onMachineReport: () => undefined,
  });
  const sendPacket = ({ characteristicUuid, bytes }, second) =>
    protocol[characteristicUuid](bytes, second * 1000);
  return {
    sendStroke: (second, watts) => sendPacket(encodePm5StrokeData(watts), second),
    sendStatus(second, { distanceM = 10 + second * 4, isRowing = true, ...status } = {}) {
      sendPacket(encodePm5GeneralStatus(distanceM, isRowing), second);
      return sendPacket(encodePm5AdditionalStatus({ speedMps: 4, rate: 24, ...status }), second);
    },
  };
}

it.each([
  ['row', 'bike', 179.2],
  ['ski', 'bike', 179.2],
  ['bike', 'row', 22.4],
  [undefined, 'bike', 22.4],
])(
  'derives watts from speed for reported machine %s and bound machine %s',
  (machine, boundMachine, expectedWatts) => {
    expect(createMonitor(boundMachine).sendStatus(0, { machine }).watts).toBeCloseTo(expectedWatts);
  },
);

it('holds stroke power between strokes', () => {
  const monitor = createMonitor();
  monitor.sendStroke(0, 185);

  expect(monitor.sendStatus(5).watts).toBe(185);
});

it('returns to watts from speed when stroke data stops', () => {
  const monitor = createMonitor();
  monitor.sendStroke(0, 185);

  expect(monitor.sendStatus(7).watts).toBeCloseTo(179.2);
});

it.each([
  ['inactive', false, 1],
  ['still active', true, 3],
])(
  'reports zeros when distance freezes and the rowing state is %s',
  (_name, isRowing, frozenSeconds) => {
    const monitor = createMonitor();
    monitor.sendStatus(0);
    monitor.sendStatus(1, { distanceM: 14 });

    expect(monitor.sendStatus(1 + frozenSeconds, { distanceM: 14, isRowing })).toEqual({
      watts: 0,
      rate: 0,
      speedMps: 0,
    });
  },
);

it('reports power when distance advances although the rowing state is inactive', () => {
  const monitor = createMonitor();
  monitor.sendStatus(0, { isRowing: false });

  expect(monitor.sendStatus(1, { isRowing: false }).watts).toBeCloseTo(179.2);
});

it('omits the stroke rate until the second stroke after a stop', () => {
  const monitor = createMonitor();
  monitor.sendStatus(0, { isRowing: false });

  const rates = [
    monitor.sendStatus(1, { speedMps: 2.6, rate: 88 }).rate,
    monitor.sendStatus(3, { speedMps: 2.8, rate: 21 }).rate,
  ];

  expect(rates).toEqual([undefined, 21]);
});

it('reports zero watts for a coasting bike', () => {
  expect(createMonitor().sendStatus(0, { machine: 'bike', speedMps: 7, rate: 0 })).toEqual({
    watts: 0,
    rate: 0,
    speedMps: 7,
  });
});

it('relays heart rate during a stop', () => {
  expect(createMonitor().sendStatus(0, { isRowing: false, hr: 133 }).hr).toBe(133);
});
