import Constants from "expo-constants";
import { router, type Href } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Database from "lucide-react-native/icons/database";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import KeyRound from "lucide-react-native/icons/key-round";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import type { ComponentProps, ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { logOutOthers } from "@wayflag/contract/auth";
import { Row, RowGroup } from "@/components/Rows";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Text } from "@/components/Text";
import { SignOutRow } from "@/features/auth/components/SignOutRow";
import { useAccountRefresh, useRules } from "@/features/auth/queries";
import { askToConfirm } from "@/lib/ask";
import { currentApi } from "@/lib/space/current-space";
import { useMember } from "@/lib/space/hooks";
import { showToast, toastFailure } from "@/lib/toast";
import { ExportRow } from "./ExportRow";
import { ThemeRow } from "./ThemeRow";

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="smallStrong" tone="quiet" style={styles.title}>
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

function LinkRow({ to, ...row }: ComponentProps<typeof Row> & { to: Href }): ReactNode {
  return <Row role="link" onPress={() => router.push(to)} {...row} />;
}

function confirmSignOutOthers(): void {
  askToConfirm(
    {
      title: "Sign out of other devices?",
      message: "Every other phone and browser is signed out at once. This one stays.",
    },
    {
      label: "Sign them out",
      async run() {
        await currentApi().call(logOutOthers, {});
        showToast("Your other devices are signed out.");
      },
    },
  );
}

export function SettingsScreen(): ReactNode {
  const { email, emailConfirmed, hasPassword } = useMember().account;
  const contactEmail = useRules().data?.contactEmail;
  useAccountRefresh();

  return (
    <ScrollScreen title="Settings" home="/me">
      <Section title="Account">
        <LinkRow
          to="/settings/email"
          icon={Mail}
          title={emailConfirmed ? "Email" : "Confirm your email"}
          detail={email}
        />
        <LinkRow
          to="/settings/password"
          icon={KeyRound}
          title={hasPassword ? "Change password" : "Set a password"}
        />
        <Row
          icon={MonitorSmartphone}
          title="Sign out of other devices"
          onPress={confirmSignOutOthers}
        />
        <LinkRow to="/settings/blocked" icon={Ban} title="Blocked members" />
      </Section>
      <Section title="This device">
        <ThemeRow />
        <LinkRow to="/settings/permissions" icon={ShieldCheck} title="Device permissions" />
        <SignOutRow />
      </Section>
      <Section title="Your data">
        <LinkRow to="/settings/privacy" icon={Database} title="What we store" />
        <ExportRow />
        <LinkRow to="/settings/delete" icon={Trash} title="Delete account" tone="accent" />
      </Section>
      <Section title="About">
        <LinkRow to="/rules" icon={ScrollText} title="Community rules" />
        <LinkRow to="/settings/credits" icon={HeartHandshake} title="Credits" />
        {!!contactEmail && (
          <Row
            role="link"
            icon={LifeBuoy}
            title="Contact us"
            detail={contactEmail}
            onPress={() => toastFailure(Linking.openURL(`mailto:${contactEmail}`))}
          />
        )}
      </Section>
      <Text variant="small" tone="quiet" centered>
        Wayflag {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, title: { paddingLeft: 4 } });
