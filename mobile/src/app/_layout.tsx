import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppFrame } from "@/components/AppFrame";
import { StackScene } from "@/components/StackScene";
import { MembersOnly } from "@/features/auth/components/MembersOnly";
import { SignInHost } from "@/features/auth/components/SignInHost";
import { LibraryHost } from "@/features/library/components/LibraryHost";
import { SendPostHost } from "@/features/messages/components/SendPostHost";
import { startApp } from "@/start";

export { CrashScreen as ErrorBoundary } from "@/components/Mishaps";

/** Every other route is for members. The tabs gate themselves. */
const OPEN_ROUTES = ["(tabs)", "+not-found", "rules", "t/[token]"];

startApp();

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <StackScene>
            {OPEN_ROUTES.includes(route.name) ? children : <MembersOnly>{children}</MembersOnly>}
          </StackScene>
        )}
      />
      <SignInHost />
      <LibraryHost />
      <SendPostHost />
    </AppFrame>
  );
}
