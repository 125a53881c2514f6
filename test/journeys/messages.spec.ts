import { expect, test } from "../support/journey";
import { say, textsBetween } from "../support/people";
import { KYOTO, makePhoto } from "../support/photos";
import {
  button,
  composeWith,
  jpegFile,
  openTab,
  postsOf,
  sheet,
  shown,
  signIn,
} from "../support/steps";

const link = (page, name) => page.getByRole("link", { name });
/** Newest first. */
const messages = (page, from = "") => page.getByRole("article", { name: `From ${from}` });

async function write(page, text) {
  await page.getByLabel("Write a message").fill(text);
  await button(page, "Send").click();
}

/** Stands between a page and its socket. `frames` are those that the page sent. */
async function tapSocket(page) {
  const open = [];
  const line = {
    frames: [],
    admissions: 0,
    blocked: false,
    deaf: false,
    cut: () => Promise.all(open.splice(0).map((socket) => socket.close())),
  };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (line.blocked) return socket.close();
    const upstream = socket.connectToServer();
    open.push(socket, upstream);
    socket.onMessage((frame) => {
      line.frames.push(frame);
      upstream.send(frame);
    });
    upstream.onMessage((frame) => {
      if (frame.startsWith("40")) line.admissions++;
      if (!line.deaf) socket.send(frame);
    });
  });
  return line;
}

/** Ana has her thread with Ben open, and her socket is connected. */
async function openThread(page, server) {
  const [ana, ben] = [await server.signUp("Ana"), await server.signUp("Ben")];
  await signIn(page, ana);
  const line = await tapSocket(page);
  await page.goto(`/messages/${ben.id}`);
  await expect(shown(page, "Say hello")).toBeVisible();
  await expect.poll(() => line.admissions).toBe(1);
  return { ana, ben, line };
}

for (const blocked of [false, true]) {
  test(`Acceptance 11, Messaging: "hi" from a profile appears in the other's list${blocked ? ", with the socket blocked" : ""}`, async ({
    page,
    server,
    anotherBrowser,
  }) => {
    const [ana, ben] = [await server.signUp("Ana"), await server.signUp("Ben")];
    await ben.publish();
    const bens = await anotherBrowser();
    const lines = [await tapSocket(page), await tapSocket(bens)];
    for (const line of lines) line.blocked = blocked;
    await Promise.all([signIn(page, ana), signIn(bens, ben)]);
    await button(bens, "Messages").click();
    await expect(shown(bens, "No messages yet")).toBeVisible();
    await expect.poll(() => lines[0].admissions).toBe(blocked ? 0 : 1);

    await link(page, "Ben's profile").click();
    await button(page, "Message").click();
    await write(page, "hi");

    await link(bens, /^Ana, 1 unread, hi/).click();
    await write(bens, "hello");
    await expect(messages(page)).toHaveText([/^hello\d/, /^hi\d/]);
    await button(bens, "Back").click();
    await expect(link(bens, /^Ana, You: hello/)).toBeVisible();
    expect(lines[0].frames.some((frame) => frame.includes("message:send"))).toBe(!blocked);
  });
}

test('"hi" sent by socket with its answer lost, then again by REST, is one "hi"', async ({
  page,
  server,
}) => {
  const { ana, ben, line } = await openThread(page, server);
  line.deaf = true;
  await Promise.all([page.waitForResponse("**/v1/messages"), write(page, "hi")]);
  await expect(messages(page)).toHaveText([/^hi\d/]);
  expect(line.frames.join()).toContain("message:send");
  expect(await textsBetween(ben, ana)).toEqual(["hi"]);
});

test("A typed offline is pending, and goes before B typed online", async ({
  page,
  server,
  setOffline,
}) => {
  const { ana, ben } = await openThread(page, server);
  await setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await write(page, "A");
  await expect(messages(page)).toHaveText(["APending"]);
  await setOffline(false);
  await write(page, "B");
  await expect(messages(page)).toHaveText([/^B\d/, /^A\d/]);
  expect(await textsBetween(ben, ana)).toEqual(["A", "B"]);
});

test("three messages that arrive while the socket is down each appear once after it returns", async ({
  page,
  server,
}) => {
  const { ana, ben, line } = await openThread(page, server);
  // Unanswered, so that only the socket's return can bring them.
  await page.route("**/v1/me/inbox", () => undefined);
  line.blocked = true;
  await line.cut();
  for (const text of ["one", "two", "three"]) await say(ben, ana, text);
  line.blocked = false;
  await expect(messages(page)).toHaveText([/^three/, /^two/, /^one/], { timeout: 60_000 });
  await say(ben, ana, "four");
  await expect(messages(page)).toHaveText([/^four/, /^three/, /^two/, /^one/]);
});

test("a message typed while an upload is still going is sent at once", async ({
  page,
  server,
  member,
}) => {
  const ben = await server.signUp("Ben");
  await say(ben, member, "Where are you?");
  await page.route("**/media/upload", () => undefined);
  await composeWith(page, [jpegFile(await makePhoto({ at: KYOTO }))]);
  await Promise.all([page.waitForRequest("**/media/upload"), button(page, "Publish").click()]);

  await openTab(page, "Me");
  await button(page, "Messages, 1 unread").click();
  await link(page, /^Ben/).click();
  await write(page, "Kyoto");
  await expect.poll(() => textsBetween(ben, member)).toEqual(["Where are you?", "Kyoto"]);
  expect(await postsOf(member)).toEqual([]);
});

test("the socket comes back with a refreshed token when the server closes it", async ({
  page,
  server,
}) => {
  const { line } = await openThread(page, server);
  const refresh = page.waitForResponse("**/auth/refresh");
  server.context.sockets.io.disconnectSockets(true);
  const { data } = await (await refresh).json();
  await expect.poll(() => line.admissions).toBe(2);
  expect(line.frames.findLast((frame) => frame.startsWith("40"))).toContain(data.accessToken);
});

test("a refused message is marked, says why, and can be sent again", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/404/);
  const { ana, ben } = await openThread(page, server);
  await ben.put(`/users/${ana.id}/block`);
  await write(page, "hi");
  await button(page, /^Not sent/).click();
  await expect(sheet(page)).toContainText("This member isn't available.");
  await ben.delete(`/users/${ana.id}/block`);
  await button(page, "Try again").click();
  await expect.poll(() => textsBetween(ben, ana)).toEqual(["hi"]);
});

test("the badge counts live, a long thread pages backwards, and reading clears the badge", async ({
  page,
  server,
  member,
}) => {
  const ben = await server.signUp("Ben");
  for (let number = 1; number <= 45; number++) await say(ben, member, `Note ${number}.`);
  await button(page, "Messages, 45 unread").click();
  await link(page, /^Ben/).click();
  await messages(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(shown(page, "Note 1.")).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(messages(page)).toHaveCount(45);
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(button(page, "Messages")).toBeVisible();
});

test("a post is sent from its card, and is unavailable to a reader who blocked its author", async ({
  page,
  server,
  member,
  anotherBrowser,
  watchdog,
}) => {
  watchdog.allow(/404.*\/posts\//);
  const [author, reader] = [await server.signUp("Ben"), await server.signUp("Cai")];
  await author.publish();
  await say(reader, member, "Seen anything good?");
  await reader.put(`/users/${author.id}/block`);

  await button(page, "Refresh").click();
  await button(page, "Send this post").click();
  await page.getByLabel("Add a message").fill('<script>"this"</script>');
  await button(page, "Send to Cai").click();
  await button(page, "Open").click();
  await expect(button(messages(page, "you"), "Photo by Ben")).toBeVisible();

  const readers = await anotherBrowser(reader);
  await readers.goto(`/messages/${member.id}`);
  await expect(messages(readers, "Ana")).toContainText(
    'This post is unavailable<script>"this"</script>',
  );
});
