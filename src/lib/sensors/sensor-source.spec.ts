import {
  encodePacket,
  encodePm5AdditionalStatus,
  encodePm5GeneralStatus,
} from '../../../dev/simulator/packet-encoders';
import { createSimulatedTransport } from '../../../dev/simulator/simulated-transport';
import { createFakeClock, flushPromises } from '../../../test/fakes/fake-clock';
import {
  buildDevice,
  encodeBikeData,
  encodeCyclingPower,
  encodeRowerData,
} from '../../../test/packets';
import { createSensorSource } from './sensor-source';

const PM5_CHARACTERISTICS = ['ce060031', 'ce060032', 'ce060036'];

function createSource(characteristics) {
  const clock = createFakeClock(0);
  const transport = createSimulatedTransport(clock, [buildDevice(characteristics)]);
  const source = createSensorSource(transport, clock);
  const statuses = [];
  source.onConnectionChange((_kind, { status }) => statuses.push(status));
  return { clock, transport, source, statuses };
}

async function connectErg(characteristics = ['2ad2']) {
  const context = createSource(characteristics);
  context.source.connect('erg', 'erg', 'bike');
  await context.clock.advanceTime(10_000);
  return context;
}

async function dropErg() {
  const context = await connectErg();
  context.transport.setReachable('erg', false);
  return context;
}

describe('reconnection', () => {
  it('retries at once and then every 5 s', async () => {
    const { clock, transport } = await dropErg();

    await clock.advanceTime(12_000);

    expect(transport.attempts.map(({ timeMs }) => timeMs)).toEqual([0, 10_000, 15_000, 20_000]);
  });

  it('needs no timer for the first retry', async () => {
    const { clock, transport, statuses } = await dropErg();
    clock.suspendTimers();
    await clock.advanceTime(600_000);

    transport.setReachable('erg', true);
    await flushPromises();

    expect(statuses.at(-1)).toBe('connected');
  });

  it('leaves one low-power request pending after 2 minutes', async () => {
    const { clock, transport } = await dropErg();

    await clock.advanceTime(3_600_000);

    expect(transport.attempts.filter(({ isPending }) => isPending)).toMatchObject([
      { timeMs: 130_000, isLowPower: true },
    ]);
  });

  it('reconnects from standby', async () => {
    const { clock, transport, statuses } = await dropErg();
    await clock.advanceTime(600_000);

    transport.setReachable('erg', true);
    await flushPromises();

    expect(statuses).toEqual(['connecting', 'connected', 'reconnecting', 'standby', 'connected']);
  });

  it('opens no link after a disconnect during an attempt', async () => {
    const { clock, transport, source } = await dropErg();
    await clock.advanceTime(2000);

    source.disconnect('erg');
    transport.setReachable('erg', true);
    await clock.advanceTime(60_000);

    expect(transport.listLinkedDeviceIds()).toEqual([]);
  });

  it('starts no attempt before a cancelled one has settled', async () => {
    const { transport, source } = createSource(['2ad2']);
    const connect = jest.spyOn(transport, 'connect').mockReturnValue(new Promise(() => undefined));
    source.connect('erg', 'erg', 'bike');
    await flushPromises();

    source.disconnect('erg');
    source.connect('erg', 'erg', 'bike');
    await flushPromises();

    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('counts a silent erg as lost until it sends watts', async () => {
    const { clock, transport, statuses } = await connectErg();

    await clock.advanceTime(30_000);
    transport.sendPacket('erg', encodeBikeData({}));

    expect(statuses).toEqual(['connecting', 'connected', 'reconnecting', 'connected']);
  });

  it('keeps the link to a silent erg open in standby', async () => {
    const { clock, transport } = await connectErg();

    await clock.advanceTime(3_600_000);

    expect(transport.attempts.at(-1).timeMs).toBeLessThan(140_000);
    expect(transport.listLinkedDeviceIds()).toEqual(['erg']);
  });
});

describe('after 200 drop and restore cycles', () => {
  async function runCycles() {
    const context = await connectErg(PM5_CHARACTERISTICS);
    for (let cycle = 0; cycle < 200; cycle += 1) {
      context.transport.setReachable('erg', false);
      await context.clock.advanceTime(cycle * 1000);
      context.transport.setReachable('erg', true);
      await context.clock.advanceTime(5000);
    }
    return context;
  }

  it('has one subscription per characteristic', async () => {
    const { transport } = await runCycles();

    expect(transport.listSubscribedUuids()).toEqual(
      buildDevice(PM5_CHARACTERISTICS).characteristicUuids,
    );
  });

  it('leaves no timer after a disconnect', async () => {
    const { clock, source } = await runCycles();

    source.disconnect('erg');
    await flushPromises();

    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('pairing', () => {
  async function pairDevice({
    characteristics,
    packets = [],
    selectedMachine = 'bike',
    kind = 'erg',
    id = 'erg',
  }) {
    const { clock, transport, source } = createSource(characteristics);
    const result = source.pair({ id, kind, machine: null }, selectedMachine);
    await flushPromises();
    packets.forEach((packet) => transport.sendPacket('erg', packet));
    await clock.advanceTime(15_000);
    return result;
  }

  function encodeIdlePm5(machine) {
    return [
      encodePm5GeneralStatus(0, false),
      encodePm5AdditionalStatus({ speedMps: 0, rate: 0, machine }),
    ];
  }

  it.each([
    ['a PM5 that reports a SkiErg', 'bike', 'ski', PM5_CHARACTERISTICS, encodeIdlePm5('ski')],
    ['a PM5 with old firmware', 'ski', 'ski', PM5_CHARACTERISTICS, encodeIdlePm5()],
    ['Rower Data', 'bike', 'row', ['2ad1'], [encodeRowerData({})]],
    ['Rower Data', 'ski', 'ski', ['2ad1'], [encodeRowerData({})]],
    ['Indoor Bike Data', 'row', 'bike', ['2ad2'], [encodeBikeData({})]],
    ['Cycling Power', 'row', 'bike', ['2a63'], [encodeCyclingPower(0)]],
  ])(
    'binds %s, with %s selected, to %s',
    async (_name, selectedMachine, expectedMachine, characteristics, packets) => {
      expect(await pairDevice({ characteristics, packets, selectedMachine })).toEqual({
        isPaired: true,
        machine: expectedMachine,
      });
    },
  );

  it.each([
    ['a cadence sensor', 'noPower', { characteristics: ['2a5b'] }],
    [
      'a bike that sends only speed',
      'noPower',
      { characteristics: ['2ad2'], packets: [encodePacket('2ad2', 4, [[2, 2, 3000]])] },
    ],
    ['a silent erg', 'noData', { characteristics: ['2ad2'] }],
    ['an absent device', 'unreachable', { characteristics: [], id: 'absent' }],
    ['a strap without a measurement', 'noHeartRate', { characteristics: [], kind: 'hr' }],
  ])('refuses %s with %s', async (_name, expectedFailure, options) => {
    expect(await pairDevice(options)).toEqual({ isPaired: false, failure: expectedFailure });
  });
});
