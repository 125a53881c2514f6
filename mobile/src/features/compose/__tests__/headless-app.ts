import { randomUUID } from "node:crypto";
import { QueryClient } from "@tanstack/react-query";
import { makePhoto } from "@wayflag/test/photos";
import { deviceOn } from "../../../lib/__tests__/stand-ins";
import { ApiClient } from "../../../lib/api/client";
import { MemberSpace } from "../../../lib/space/member-space";
import { DRAFTS } from "../../drafts/lib/draft";
import { changeDraft, startDraft, startEdit, submitDraft } from "../../drafts/usecases/drafting";
import { postHandlers } from "../../posts/handlers";
import { travelogueHandlers } from "../../travelogues/handlers";
import { composeHandlers } from "../handlers";

const PHOTO_URI = `data:image/jpeg;base64,${(await makePhoto({ width: 32, height: 24 })).toString("base64")}`;

async function sendFile({ uri, url, headers, signal }) {
  const body = new FormData();
  body.set("file", await (await fetch(uri)).blob());
  return (await fetch(url, { method: "POST", headers, body, signal })).text();
}

export const copyPhoto = async (files, photo, targetKey) =>
  files.save(targetKey, await files.uriOf(photo.fileKey));

/** The app's real client, outbox and handlers with no screens, on a device held in `disk`. */
export function launchApp(url, member, disk = new Map(), exportPhoto = copyPhoto) {
  const device = deviceOn(disk);
  let tokens = member;
  const keyring = {
    tokens: () => tokens,
    renewed: (accessToken) => (tokens = { ...tokens, accessToken }),
    ended: () => (tokens = null),
  };
  const api = new ApiClient(`${url}/v1`, device.whileAlive(sendFile), keyring);
  api.callPage = device.whileAlive(api.callPage.bind(api));
  const space = new MemberSpace(member.id, api, new QueryClient(), device);
  space.startSending([
    ...postHandlers(space),
    ...composeHandlers(space, exportPhoto),
    ...travelogueHandlers(space, exportPhoto),
  ]);
  const { outbox } = space;

  async function photo() {
    const id = randomUUID();
    await space.files.save(`${id}.jpg`, PHOTO_URI);
    return {
      id,
      type: "photo",
      fileKey: `${id}.jpg`,
      previewKey: `${id}.preview.jpg`,
      filterId: null,
      width: 32,
      height: 24,
      takenAt: "2026-04-03T10:00:00+09:00",
      position: null,
    };
  }

  async function submit({ id, postId }, change) {
    await changeDraft(space, id, change);
    await submitDraft(space, space.collection(DRAFTS).get(id));
    return postId;
  }

  return {
    ...device,
    space,
    outbox,
    keyring,
    photo,
    submit,
    async publish(caption, photoCount = 1) {
      const items = await Promise.all(Array.from({ length: photoCount }, photo));
      return submit(await startDraft(space, items), () => ({ caption }));
    },
    async edit(post, caption, addedCount = 0) {
      const added = await Promise.all(Array.from({ length: addedCount }, photo));
      return submit(await startEdit(space, post), ({ items }) => ({
        caption,
        items: [...items.slice(addedCount), ...added],
      }));
    },
    kill() {
      device.kill();
      space.close();
    },
    /** Lets time pass until `done`, or else until every entry has gone out or been given up. */
    async run(done = () => outbox.entries.all().every(({ failed }) => failed)) {
      await outbox.entries.loaded;
      while (!done()) {
        device.clock.advance(120_000);
        await new Promise((resume) => setTimeout(resume, 1));
      }
    },
  };
}

/** Every record and file. The list of the collections' own names is neither. */
export const keptOn = (disk) =>
  [...disk].flatMap(([name, folder]) => (name.endsWith(".collections") ? [] : [...folder.keys()]));
