import type { ReactNode } from "react";
import { Passages } from "@/components/Passages";
import { ScrollScreen } from "@/components/ScrollScreen";

const PASSAGES = [
  {
    title: "Your account",
    text: "Your email address, name, bio and photo, and when each of your devices last used its sign-in. Your password is kept only in a form that can't be read back. Other members never see your address.",
  },
  {
    title: "What you share",
    text: "Your posts, travelogues, comments and likes, and who you have blocked. Public posts show in the feed, which anyone can open. Private ones are for you alone, unless you put their photos in a travelogue that you share.",
  },
  {
    title: "Where and when you shot",
    text: "We keep each shot's time and exact position for you. Others see only its place, and in a travelogue its day and a route that is true to about 100 m. The files that we serve hold no position, time or camera name.",
  },
  {
    title: "Where you are",
    text: "Your position is sent to find what is nearby or to name a place, and is not kept. Wayflag never follows you in the background.",
  },
  {
    title: "Messages",
    text: "They are kept on our server so that they reach each of your devices. They are not encrypted end to end.",
  },
  {
    title: "Reports",
    text: "A moderator sees the reported words and pictures and nothing around them, even if they were made private afterwards. The words stay with the report. Its author is not told who reported it.",
  },
  {
    title: "On this device",
    text: "Your drafts, anything unsent, and a copy of what you last looked at, for use offline. Signing out removes that copy.",
  },
  {
    title: "No ads, no trackers",
    text: "The app talks only to Wayflag's own server. Your address also goes to the mail server that sends your codes.",
  },
  {
    title: "Leaving",
    text: "Settings lets you export everything, or delete your account with its records and files. Reports that you made, and moderators' decisions, stay without your name.",
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen title="What we store" home="/settings">
      <Passages passages={PASSAGES} />
    </ScrollScreen>
  );
}
