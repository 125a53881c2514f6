import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { setModerator } from "@wayflag/backend/modules/moderation/moderators";
import { apiClient, dataOf } from "./members";

/** Resolves once connected, and rejects with the refusal's code. It keeps what it hears. */
export function openSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  const heard = { messages: [], updates: [] };
  socket.on("message:new", (message) => heard.messages.push(message));
  socket.on("conversation:update", (update) => heard.updates.push(update));
  return new Promise((resolve, reject) => {
    socket.on("connect", () => resolve(Object.assign(socket, heard))).on("connect_error", reject);
  });
}

export const newMessage = (to, text, fields) => ({
  id: randomUUID(),
  recipientId: to.id,
  text,
  ...fields,
});

export const say = async (from, ...message) =>
  dataOf(await from.post("/messages", newMessage(...message)));

/** The texts between two members, oldest first. */
export const textsBetween = async (member, peer) =>
  (await member.getAll(`/users/${peer.id}/messages`)).map(({ text }) => text).reverse();

export async function anotherDevice(server, { email, password }) {
  const tokens = dataOf(await server.guest.post("/auth/login", { email, password }));
  return { ...apiClient(server.url, tokens.accessToken), ...tokens };
}

export async function mailedCode(server, email) {
  dataOf(await server.guest.post("/auth/code/request", { email }));
  return server.codeFor(email.trim().toLowerCase());
}

export async function signUpModerator(server) {
  const member = await server.signUp("Mod");
  dataOf(
    await member.post("/me/email/confirmation", { code: await mailedCode(server, member.email) }),
  );
  await setModerator(server.context.db, member.email, true);
  return member;
}
