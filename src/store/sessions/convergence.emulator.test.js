import fc from 'fast-check';
import {selectFieldValue} from 'store/records/selectors';
import {
  deleteMarkups,
  setFieldValues,
  undoEdit,
  updateMarkups,
} from 'store/records/thunks';
import {
  closeCloudDevices,
  createCloudDevice,
  waitUntil,
} from '../../../test/createCloudDevice';
import {
  createSessionWithGuest,
  enterLiveSession,
  getAccess,
  getMarkups,
  isSettled,
} from '../../../test/createLiveSession';
import {setAttendeePermissions} from './thunks';

let host;
let guest;
let session;

beforeEach(async () => {
  ({host, guest, session} = await createSessionWithGuest());
});

afterEach(closeCloudDevices);

const pickMarkup = (markups, amount) => markups[amount % markups.length];
const pickOwnMarkup = (device, amount) =>
  pickMarkup(
    getMarkups(device, session).filter(
      ({authorId}) => authorId === device.user.id,
    ),
    amount,
  );

const EDITS = {
  add: device => device.addMarkup(session.fileId),
  addPunchItem: device =>
    device.addMarkup(session.fileId, {properties: {punchNumber: null}}),
  comment(device, amount) {
    const markup = pickOwnMarkup(device, amount);
    return (
      markup &&
      device.dispatch(
        updateMarkups(session.fileId, [
          {id: markup.id, comment: `Item ${amount}`},
        ]),
      )
    );
  },
  delete(device, amount) {
    const markup = pickOwnMarkup(device, amount);
    return (
      markup && device.dispatch(deleteMarkups(session.fileId, [markup.id]))
    );
  },
  setStatus(device, amount) {
    const markup = pickMarkup(getMarkups(device, session), amount);
    const value = amount % 2 ? 'accepted' : 'completed';
    return (
      markup &&
      device.dispatch(
        setFieldValues(session.fileId, [
          {targetId: markup.id, field: 'status', value},
        ]),
      )
    );
  },
  undo: device => device.dispatch(undoEdit(session.fileId)),
};
const EVENTS = {
  connect: (device, amount) =>
    device !== host && device.setOnline(amount % 2 === 0),
  permit: (device, amount) =>
    device !== host &&
    host.dispatch(
      setAttendeePermissions(session.sessionId, device.user.id, {
        markup: amount % 3 !== 0,
      }),
    ),
};
const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys({...EDITS, ...EVENTS})),
  fc.nat(2),
  fc.nat(99),
);

const describeMarkups = device =>
  getMarkups(device, session)
    .map(({id, comment, properties}) =>
      [
        id,
        comment,
        properties.punchNumber,
        selectFieldValue(device.getState(), session.fileId, id, 'status'),
      ].join(),
    )
    .sort();

test.each([1, 2, 3])(
  'three clients with edits, disconnects and permission changes of seed %i end with identical markups',
  async seed => {
    const thirdClient = await createCloudDevice({
      displayName: 'Drywall foreman',
    });
    await enterLiveSession(thirdClient, session);
    const devices = [host, guest, thirdClient];

    for (const [name, deviceIndex, amount] of fc.sample(stepArbitrary, {
      seed,
      numRuns: 70,
      unbiased: true,
    })) {
      const device = devices[deviceIndex];
      await (
        EVENTS[name] ??
        (getAccess(device, session).canMarkup ? EDITS[name] : () => {})
      )(device, amount);
    }
    devices.forEach(device => device.setOnline(true));

    await waitUntil(() =>
      devices.every(
        device =>
          isSettled(device, session) &&
          String(describeMarkups(device)) === String(describeMarkups(host)),
      ),
    );
    expect(describeMarkups(thirdClient)).toEqual(describeMarkups(guest));
    expect(describeMarkups(guest).length).toBeGreaterThan(0);
  },
);
