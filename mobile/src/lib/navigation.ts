import { router, type Href } from "expo-router";

/** A screen opened from a link has nothing behind it, so it goes to `home` instead. */
export function goBack(home: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(home);
}

/** Closes every screen over the tabs and shows one of them. */
export function goToTab(tab: "/" | "/nearby" | "/camera" | "/map" | "/me"): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}

/** Closes every screen over the tabs, and shows the tab that was open. */
export function backToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace("/");
}
