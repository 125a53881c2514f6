/** Any page of the server's origin on which the app doesn't start. */
const QUIET_PAGE = "/v1/health";

/** Everything that the app keeps in a browser, as JSON. Files become data: URIs. */
export async function readBrowserStore(page) {
  await page.goto(QUIET_PAGE);
  return page.evaluate(async () => {
    const done = (request, event = "success") =>
      new Promise((give) => request.addEventListener(event, () => give(request.result)));
    function asText(value) {
      if (!(value instanceof Blob)) return value;
      const reader = new FileReader();
      reader.readAsDataURL(value);
      return done(reader, "load");
    }
    const databases = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      const [store] = database.objectStoreNames;
      const stored = database.transaction(store).objectStore(store);
      const [keys, values] = await Promise.all([done(stored.getAllKeys()), done(stored.getAll())]);
      databases.push({ name, store, keys, values: await Promise.all(values.map(asText)) });
    }
    // The cache of what was read can be thrown away at any time.
    const local = Object.entries(localStorage).filter(([key]) => !key.startsWith("cache"));
    return { local, databases };
  });
}

export async function writeBrowserStore(page, stored) {
  await page.goto(QUIET_PAGE);
  await page.evaluate(async ({ local, databases }) => {
    for (const [key, value] of local) localStorage.setItem(key, value);
    for (const { name, store, keys, values } of databases) {
      const restored = await Promise.all(
        values.map(async (value) =>
          value.startsWith("data:") ? (await fetch(value)).blob() : value,
        ),
      );
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => {
        const made = opening.result.createObjectStore(store);
        keys.forEach((key, index) => made.put(restored[index], key));
      };
      await new Promise((opened) => (opening.onsuccess = opened));
      opening.result.close();
    }
  }, stored);
}
