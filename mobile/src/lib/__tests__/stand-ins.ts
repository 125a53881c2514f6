/** A clock that moves only when it is told to. */
export function handClock() {
  let now = 0;
  const alarms = new Set();
  return {
    now: () => now,
    after(ms, callback) {
      const alarm = { at: now + ms, callback };
      alarms.add(alarm);
      return () => alarms.delete(alarm);
    },
    advance(ms) {
      now += ms;
      for (const alarm of [...alarms])
        if (alarm.at <= now && alarms.delete(alarm)) alarm.callback();
    },
  };
}

export function handConnection() {
  let online = true;
  const listeners = new Set();
  return {
    isOnline: () => online,
    check: async () => online,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(next) {
      online = next;
      for (const listener of listeners) listener(online);
    },
  };
}

/** One run of the app over `disk`. After `kill`, its storage calls never return. */
export function deviceOn(disk) {
  let killed = false;
  const folder = (name) => disk.get(name) ?? disk.set(name, new Map()).get(name);
  const whileAlive =
    (work) =>
    (...args) =>
      killed ? new Promise(() => {}) : new Promise((done) => done(work(...args)));

  return {
    clock: handClock(),
    connection: handConnection(),
    runAlone: (_name, _signal, work) => work(),
    whileAlive,
    kill: () => (killed = true),
    openRecords: (name) => ({
      all: whileAlive(() => [...folder(name).values()]),
      get: whileAlive((id) => folder(name).get(id)),
      set: whileAlive((id, json) => folder(name).set(id, json)),
      remove: whileAlive((id) => folder(name).delete(id)),
    }),
    // Files are data: URIs.
    openFiles: (name) => ({
      save: whileAlive((key, uri) => folder(name).set(key, uri)),
      keys: whileAlive(() => [...folder(name).keys()]),
      uriOf: whileAlive((key) => folder(name).get(key).toString()),
      sizeOf: whileAlive((key) => folder(name).get(key).length),
      remove: whileAlive((key) => folder(name).delete(key)),
    }),
  };
}

/** Lets every promise that is ready run. */
export const settle = () => new Promise((resume) => setImmediate(resume));
