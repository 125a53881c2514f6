import type { CommunityRules } from "@wayflag/contract/moderation";
import type { Settings } from "@/core/settings";

const RULES = [
  {
    title: "Be kind",
    text: "No harassment, threats or hate, whether in a post, a comment or a message. If someone doesn't answer, leave them be.",
  },
  {
    title: "Share your own work",
    text: "Post what you shot or have permission to share, and don't pose as someone else.",
  },
  {
    title: "Keep it fit for everyone",
    text: "No nudity, sexual content or graphic violence. Anything that puts a child at risk ends the account.",
  },
  {
    title: "Respect privacy",
    text: "Don't show where someone lives, their documents or their private messages. Ask before you post a close portrait.",
  },
  {
    title: "Look after the places",
    text: "Don't encourage trespass, harm to wildlife or heritage, or anything else that is illegal or puts people in danger.",
  },
  {
    title: "No spam",
    text: "No advertising, scams or mass messages.",
  },
];

export function communityRules({ CONTACT_EMAIL, MAIL_FROM }: Settings): CommunityRules {
  return { rules: RULES, contactEmail: CONTACT_EMAIL ?? MAIL_FROM.replace(/.*<(.+)>.*/, "$1") };
}
