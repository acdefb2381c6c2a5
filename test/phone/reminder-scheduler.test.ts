/** One contract for the scheduler, over each of its three notifiers. */
import { createLocalNotifier } from '@/lib/device/notifications/local-notifier';
import { createPageNotifier } from '@/lib/device/notifications/page-notifier';
import { createReminderScheduler } from '@/lib/device/notifications/reminder-scheduler';
import { systemNotifier } from '@/lib/device/notifications/system-notifier';
import { deviceZone, MINUTE } from '@/lib/rules/days';

import notifications from '../support/native/notifications';
import { BISCUIT, MEDICATION } from '../support/records';
import { at } from '../support/reminders';
import { firings, loggedAt, tracked } from '../support/tracked';

const LABELS = { log: 'Log now', snooze: 'Snooze 10 min', open: undefined };

const byHand = (notifier) => async (action) =>
  notifier.respond((await notifier.delivered()).at(-1), action);

/** Each gives its notifier, and the ways in which its world blocks it, lets time pass and responds. */
const VERSIONS = {
  phone: () => ({
    notifier: systemNotifier,
    block: () => (notifications.phone.permission = 'denied'),
    reach(time) {
      jest.setSystemTime(time);
      notifications.catchUp();
    },
    respond: async (action) =>
      notifications.press([...notifications.phone.tray.keys()].at(-1), LABELS[action]),
  }),
  local() {
    const notifier = createLocalNotifier();
    return {
      notifier,
      block: () => notifier.setPermission('blocked'),
      reach(time) {
        const from = Date.now();
        jest.setSystemTime(time);
        for (const { id, trigger } of [...notifier.pending.values()]) {
          const isDue =
            'at' in trigger ? trigger.at <= time : firings(trigger, from, time, deviceZone).length;
          if (isDue) notifier.fire(id);
        }
      },
      respond: byHand(notifier),
    };
  },
  page() {
    global.navigator ??= {};
    global.Notification = class {
      static permission = 'granted';
      close() {}
    };
    const notifier = createPageNotifier();
    return {
      notifier,
      block: () => (Notification.permission = 'denied'),
      reach: (time) => jest.advanceTimersByTime(time - Date.now()),
      respond: byHand(notifier),
    };
  },
};

describe.each(Object.entries(VERSIONS))('%s', (_name, create) => {
  let world, notifier, scheduler, reminders, responses, stop;
  const spies = [];
  const spyOn = (name) => spies[spies.push(jest.spyOn(notifier, name)) - 1];
  const deliveredTitles = async () => (await notifier.delivered()).map(({ title }) => title);
  const after = (afterMin, logged = '07:00') =>
    tracked({ type: 'afterEvent', title: 'Out', afterMin, ...loggedAt(at(logged)) });

  beforeEach(() => {
    jest.useFakeTimers({ now: at('07:00') });
    world = create();
    notifier = world.notifier;
    [reminders, responses] = [[], []];
    stop = notifier.listen({ onResponse: (each) => responses.push(each), onChange() {} });
    scheduler = createReminderScheduler(notifier, {
      readReminders: async () => reminders,
      readClock: () => ({ zone: deviceZone, uses24h: false }),
      onRefill() {},
    });
  });
  afterEach(() => {
    stop();
    spies.splice(0).forEach((spy) => spy.mockRestore());
    delete global.Notification;
  });

  test('a scheduled reminder fires at its time, once', async () => {
    reminders = [after(5)];
    expect(await scheduler.schedule(reminders[0])).toEqual(await notifier.pendingIds());
    world.reach(at('07:05') - 1);
    expect(await deliveredTitles()).toEqual([]);
    world.reach(at('07:05'));
    expect(await deliveredTitles()).toEqual(['Biscuit: Out']);
    await scheduler.refill();
    expect(await notifier.pendingIds()).toEqual([]);
  });

  test('a Daily time fires again the next day without a refill', async () => {
    reminders = [tracked()];
    await scheduler.refill();
    for (const day of ['2027-01-06', '2027-01-07']) {
      world.reach(at('08:00', day));
      expect(await notifier.delivered()).toMatchObject([{ firedAt: at('08:00', day) }]);
    }
  });

  test('a refill applies only the difference', async () => {
    reminders = [tracked(), after(30)];
    await scheduler.refill();
    const [add, remove] = [spyOn('add'), spyOn('remove')];
    await scheduler.refill();
    expect([add.mock.calls, remove.mock.calls]).toEqual([[], []]);
    reminders = [reminders[0], { ...reminders[1], afterMin: 45 }];
    await scheduler.refill();
    expect([add.mock.calls.length, remove.mock.calls.length]).toEqual([1, 1]);
  });

  test('refills that overlap end on the latest data, within 60', async () => {
    const runs = [15, 20, 16].map((intervalMin) => {
      reminders = [tracked({ type: 'interval', intervalMin })];
      return scheduler.refill();
    });
    await Promise.all(runs);
    const ids = await notifier.pendingIds();
    expect(ids).toHaveLength(60);
    expect(ids.filter((id) => !id.startsWith(`${reminders[0].id}.`))).toEqual([]);
  });

  test('cancel removes the given ids, or everything pending and delivered', async () => {
    reminders = [after(5), tracked(), after(90)];
    const ids = await scheduler.schedule(reminders[1]);
    world.reach(at('07:05'));
    await scheduler.cancel(ids);
    expect(await notifier.pendingIds()).toHaveLength(1);
    await scheduler.cancel();
    expect([await notifier.pendingIds(), await deliveredTitles()]).toEqual([[], []]);
  });

  test('a log clears the delivered notification, and a refill without one does not', async () => {
    reminders = [tracked()];
    await scheduler.refill();
    world.reach(at('08:00'));
    await scheduler.refill();
    expect(await deliveredTitles()).toEqual(['Biscuit: Pill']);
    reminders = [{ ...reminders[0], ...loggedAt(at('08:00') + MINUTE) }];
    await scheduler.refill();
    expect(await deliveredTitles()).toEqual([]);
  });

  test.each(Object.keys(LABELS))(
    '"%s" comes back with its subject and fire time',
    async (action) => {
      reminders = [tracked()];
      const [id] = await scheduler.schedule(reminders[0]);
      world.reach(at('08:00'));
      await world.respond(action);
      const subject = { reminderId: reminders[0].id, dogId: BISCUIT, categoryId: MEDICATION };
      expect(responses).toEqual([{ action, id, subject, firedAt: at('08:00') }]);
    },
  );

  test('while blocked it says so and keeps nothing pending', async () => {
    reminders = [tracked()];
    await scheduler.refill();
    expect(await scheduler.permissionStatus()).toBe('granted');
    world.block();
    expect(await scheduler.permissionStatus()).toBe('blocked');
    await scheduler.refill();
    expect(await notifier.pendingIds()).toEqual([]);
  });

  test('one rejected request stops no other, and is tried again', async () => {
    reminders = [tracked(), after(30)];
    spyOn('add').mockRejectedValueOnce(new Error('Refused'));
    const rejected = async () => (await scheduler.refill()).outcomes.map((each) => each.rejected);
    expect(await rejected()).toEqual([true, false]);
    expect(await notifier.pendingIds()).toHaveLength(1);
    expect(await rejected()).toEqual([false, false]);
    expect(await notifier.pendingIds()).toHaveLength(2);
  });

  test('a cancellation that fails is reported, and holds up no new request', async () => {
    reminders = [after(30)];
    await scheduler.refill();
    reminders = [tracked()];
    spyOn('remove').mockRejectedValueOnce(new Error('Refused'));
    await expect(scheduler.refill()).rejects.toThrow('Refused');
    expect(await notifier.pendingIds()).toHaveLength(2);
  });

  test('a refill that starts late still delivers the deadline that passed, once', async () => {
    reminders = [after(5)];
    jest.setSystemTime(at('07:06'));
    expect((await scheduler.refill()).outcomes[0].notificationIds).toEqual([]);
    await scheduler.refill(at('07:00'));
    world.reach(at('07:07'));
    expect(await deliveredTitles()).toEqual(['Biscuit: Out']);
    await scheduler.refill(at('07:00'));
    expect(await notifier.pendingIds()).toEqual([]);
  });

  test('a time that is a moment away is still delivered', async () => {
    jest.setSystemTime(at('07:05') - 1);
    reminders = [after(5)];
    await scheduler.refill();
    world.reach(at('07:06'));
    expect(await deliveredTitles()).toEqual(['Biscuit: Out']);
  });
});

test('the local version records its calls', async () => {
  const notifier = createLocalNotifier();
  await notifier.add({ id: 'a', trigger: { at: 1 } });
  await notifier.remove('a');
  expect(notifier.calls).toEqual([
    ['add', 'a'],
    ['remove', 'a'],
  ]);
});
