import { randomUUID as newId } from "node:crypto";
import { mailedCode, newMessage } from "@wayflag/test/people";
import { SPOT } from "./world";

export const ACTORS = ["guest", "owner", "stranger", "blocked", "suspended", "moderator"];

// The status that each of ACTORS gets.
const ANYONE = [200, 200, 200, 200, 200, 200];
const NO_ONE = [404, 404, 404, 404, 404, 404];
const MEMBERS = [401, 200, 200, 200, 401, 200];
const UNBLOCKED = [401, 200, 200, 404, 401, 200];
const OTHERS = [401, 400, 200, 404, 401, 200];
const AUTHOR = [401, 200, 403, 404, 401, 403];
const SECRET = [401, 200, 404, 404, 401, 404];
const UPLOADER = [401, 200, 422, 422, 401, 422];
const MODERATORS = [401, 403, 403, 403, 401, 200];
const refused = (status) => [401, status, status, status, 401, status];

/** Marks a row that changes what others rely on, and so gets a world of its own. */
const APART = true;

const the = (name, fields) => (world) => ({ id: world[name].id, ...fields });
const photoOf = ({ media, cover }) => ({ mediaId: (cover ?? media[0]).id, name: "full.jpg" });
const fileOf = (name) => (world) => ({ id: world[name].id, ...photoOf(world[name]) });
const login = (_, { email, password, refreshToken }) => ({ email, password, refreshToken });
const code = async ({ server }, { email }) => ({ email, code: await mailedCode(server, email) });
const reportOf = (kind, name) => (world) => ({ kind, targetId: world[name].id, reason: "spam" });
const commentOn = (name) => (world) => ({ postId: world[name].id, id: newId(), text: "Nice" });
const inThread = (name) => (world) => ({
  id: world[name].conversationId,
  messageId: world[name].id,
});
const atPlace = ({ post }) => ({ id: post.place.id });

/** Those who can't upload are refused before the item is looked at. */
const ownItem = ({ upload }, me, fields) => me.photoItem?.(fields).catch(() => upload) ?? upload;
const postWith = (item) => ({ id: newId(), caption: "", visibility: "private", media: [item] });
const travelogueWith = (mediaId, ...media) => ({
  ...{ id: newId(), title: "Trip", visibility: "private", status: "published" },
  ...{ media, blocks: [{ kind: "photo", mediaId }] },
});
const withNewPhoto = (item) => travelogueWith(item.id, item);

/** A route (and after a comma, the case), who gets what, and the call's fields. */
export const TABLE = [
  ["GET /v1/health", ANYONE],
  ["GET /v1/rules", ANYONE],
  ["GET /v1/openapi.json", MEMBERS],

  [
    "POST /v1/auth/signup",
    [200, 409, 409, 409, 409, 409],
    (w, me) => ({ ...login(w, me), displayName: "New" }),
    APART,
  ],
  ["POST /v1/auth/login", [401, 200, 200, 200, 403, 200], login],
  ["POST /v1/auth/code/request", ANYONE, login],
  ["POST /v1/auth/code/verify", [200, 200, 200, 200, 401, 200], code, APART],
  ["POST /v1/auth/refresh", MEMBERS, login],
  ["POST /v1/auth/logout", ANYONE, login, APART],

  ["GET /v1/me", MEMBERS],
  ["PATCH /v1/me", MEMBERS, () => ({ bio: "Hello" })],
  [
    "PATCH /v1/me, the owner's upload",
    UPLOADER,
    async ({ owner }) => ({ avatarKey: (await owner.photoItem()).storageKey }),
    APART,
  ],
  [
    "PATCH /v1/me, the owner's avatar",
    UPLOADER,
    ({ avatar }) => ({ avatarKey: avatar.storageKey }),
  ],
  [
    "PATCH /v1/me, the owner's media id",
    refused(400),
    ({ post }) => ({ avatarKey: post.media[0].id }),
  ],
  ["PUT /v1/me/email", MEMBERS, login],
  ["POST /v1/me/email/confirmation", MEMBERS, code],
  ["PUT /v1/me/password", MEMBERS, (_, { password }) => ({ password, newPassword: password })],
  ["DELETE /v1/me/other-sessions", MEMBERS],
  ["POST /v1/me/export", MEMBERS],
  ["GET /v1/me/export.zip, without a pass", refused(401)],
  ["POST /v1/me/deletion", MEMBERS, login, APART],

  ["GET /v1/users/:id", UNBLOCKED, the("owner")],
  [
    "GET /v1/users/:id/avatar/:key",
    ANYONE,
    ({ owner, avatar }) => ({ id: owner.id, key: avatar.storageKey }),
  ],
  [
    "GET /v1/users/:id/avatar/:key, another upload",
    NO_ONE,
    ({ owner, upload }) => ({ id: owner.id, key: upload.storageKey }),
  ],
  ["GET /v1/users/:id/posts", MEMBERS, the("owner")],
  ["GET /v1/users/:id/travelogues", MEMBERS, the("owner")],
  ["GET /v1/users/:id/footprints", MEMBERS, the("owner")],
  ["GET /v1/me/blocks", MEMBERS],
  ["PUT /v1/users/:id/block", [401, 400, 200, 200, 401, 200], the("owner"), APART],
  ["DELETE /v1/users/:id/block", MEMBERS, the("owner")],

  ["GET /v1/media/support", MEMBERS],
  ["POST /v1/media/upload", MEMBERS],
  ["GET /v1/feed", [200, 200, 200, 200, 401, 200]],
  ["POST /v1/posts", MEMBERS, async (w, me) => postWith(await ownItem(w, me))],
  [
    "POST /v1/posts, the owner's upload",
    UPLOADER,
    async ({ owner }) => postWith(await owner.photoItem()),
  ],
  [
    "POST /v1/posts, the owner's media id",
    refused(409),
    async (w, me) => postWith(await ownItem(w, me, { id: w.privatePost.media[0].id })),
  ],
  [
    "POST /v1/posts, the owner's post id",
    [401, 200, 409, 409, 401, 409],
    (w) => ({ ...postWith(w.upload), id: w.privatePost.id }),
  ],
  ["GET /v1/posts/:id", UNBLOCKED, the("post")],
  ["GET /v1/posts/:id, private", SECRET, the("privatePost")],
  ["PATCH /v1/posts/:id", AUTHOR, the("post", { caption: "Edited" })],
  ["PATCH /v1/posts/:id, private", SECRET, the("privatePost")],
  ["DELETE /v1/posts/:id", AUTHOR, the("post"), APART],
  ["GET /v1/posts/:id/media/:mediaId/:name", ANYONE, fileOf("post")],
  [
    "GET /v1/posts/:id/media/:mediaId/:name, private, without a pass",
    NO_ONE,
    fileOf("privatePost"),
  ],
  [
    "GET /v1/posts/:id/media/:mediaId/:name, through another post",
    NO_ONE,
    (w) => ({ id: w.post.id, ...photoOf(w.privatePost) }),
  ],
  ...["PUT", "DELETE"].flatMap((method) => [
    [`${method} /v1/posts/:id/like`, UNBLOCKED, the("post")],
    [`${method} /v1/posts/:id/like, private`, SECRET, the("privatePost")],
  ]),
  ...["GET", "POST"].flatMap((method) => [
    [`${method} /v1/posts/:postId/comments`, UNBLOCKED, commentOn("post")],
    [`${method} /v1/posts/:postId/comments, private`, SECRET, commentOn("privatePost")],
  ]),
  [
    "DELETE /v1/posts/:postId/comments/:id",
    AUTHOR,
    ({ comment: { id, postId } }) => ({ id, postId }),
    APART,
  ],

  ["GET /v1/places/reverse", MEMBERS, () => SPOT],
  ["GET /v1/places/search", MEMBERS, () => ({ q: "kyoto" })],
  ["GET /v1/places/:id", MEMBERS, atPlace],
  ["GET /v1/places/:id/posts", MEMBERS, atPlace],
  ["GET /v1/nearby", MEMBERS, () => SPOT],
  ["GET /v1/me/footprints", MEMBERS],
  ["GET /v1/me/footprints/posts", MEMBERS, ({ post }) => ({ placeIds: post.place.id })],

  ["POST /v1/travelogues", MEMBERS, async (w, me) => withNewPhoto(await ownItem(w, me))],
  [
    "POST /v1/travelogues, the owner's upload",
    UPLOADER,
    async ({ owner }) => withNewPhoto(await owner.photoItem()),
  ],
  [
    "POST /v1/travelogues, the owner's media id",
    SECRET,
    ({ privatePost }) => travelogueWith(privatePost.media[0].id),
  ],
  ["GET /v1/travelogues/:id", UNBLOCKED, the("travelogue")],
  ["GET /v1/travelogues/:id, private", SECRET, the("privateTravelogue")],
  ["PATCH /v1/travelogues/:id", AUTHOR, the("travelogue", { title: "Edited" })],
  ["DELETE /v1/travelogues/:id", AUTHOR, the("travelogue"), APART],
  ["GET /v1/travelogues/:id/media/:mediaId/:name", ANYONE, fileOf("travelogue")],
  [
    "GET /v1/travelogues/:id/media/:mediaId/:name, private, without a pass",
    NO_ONE,
    fileOf("privateTravelogue"),
  ],
  [
    "POST /v1/travelogues/:travelogueId/flags",
    SECRET,
    (w) => ({ travelogueId: w.travelogue.id, id: newId(), placeId: w.post.place.id }),
  ],
  ["POST /v1/travelogues/:id/link", AUTHOR, the("travelogue")],
  ["DELETE /v1/travelogues/:id/link", AUTHOR, the("travelogue")],
  ["GET /v1/links/:token", ANYONE, ({ token }) => ({ token })],
  ["GET /t/:token", ANYONE, ({ token }) => ({ token })],
  [
    "GET /v1/links/:token/media/:mediaId/:name",
    ANYONE,
    ({ token, linked }) => ({ token, ...photoOf(linked) }),
  ],
  [
    "GET /v1/links/:token/media/:mediaId/:name, another photo",
    NO_ONE,
    ({ token, privatePost }) => ({ token, ...photoOf(privatePost) }),
  ],
  ["GET /v1/me/photos", MEMBERS],
  ["GET /v1/me/media/:id", SECRET, ({ post }) => ({ id: post.media[0].id })],
  ["GET /v1/posts/:id/travelogues", MEMBERS, the("privatePost")],

  ...["POST /v1/messages", "EVENT message:send"].flatMap((road) => [
    [road, OTHERS, ({ owner }) => newMessage(owner, "hi")],
    [`${road}, a card`, UNBLOCKED, (w) => newMessage(w.friend, null, { postId: w.post.id })],
    [
      `${road}, a private card`,
      SECRET,
      (w) => newMessage(w.friend, null, { postId: w.privatePost.id }),
    ],
    [
      `${road}, another's message id`,
      refused(409),
      (w) => newMessage(w.friend, "hi", { id: w.message.id }),
    ],
  ]),
  ["GET /v1/me/inbox", MEMBERS],
  ["GET /v1/conversations", MEMBERS],
  ["GET /v1/users/:id/messages", UNBLOCKED, the("owner")],
  ...["GET /v1/conversations/:id/messages", "PUT /v1/conversations/:id/read"].flatMap((route) => [
    [route, SECRET, inThread("message")],
    [`${route}, across a block`, refused(404), inThread("toBlocked")],
  ]),

  ...["post", "comment", "travelogue"].map((kind) => [
    `POST /v1/reports, a ${kind}`,
    OTHERS,
    reportOf(kind, kind),
  ]),
  ["POST /v1/reports, a member", OTHERS, reportOf("member", "owner")],
  ["POST /v1/reports, a message", SECRET, reportOf("message", "message"), APART],
  [
    "POST /v1/reports, a private post",
    [401, 400, 404, 404, 401, 404],
    reportOf("post", "privatePost"),
  ],
  ["GET /v1/reports", MODERATORS],
  [
    "GET /v1/reports/:id/media/:mediaId/:name, without a pass",
    NO_ONE,
    (w) => ({ id: w.report.id, ...photoOf(w.post) }),
  ],
  ["POST /v1/reports/:id/decision", MODERATORS, the("report", { action: "dismiss" }), APART],
  ["GET /v1/decisions", MODERATORS],
  ["DELETE /v1/users/:id/suspension", MODERATORS, the("suspended"), APART],
];
