import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RowsLoading } from "@/components/Bone";
import { NotLoaded } from "@/components/NotLoaded";
import { Passages } from "@/components/Passages";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { useRules } from "../queries";

function Rules(): ReactNode {
  const query = useRules();
  if (!query.data) return <NotLoaded query={query} skeleton={<RowsLoading />} />;
  const enforcement = {
    title: "If someone breaks them",
    text: `Report it from its menu, or block them. Moderators remove what breaks these rules, and can suspend an account. To appeal or ask, write to ${query.data.contactEmail}.`,
  };
  return <Passages passages={[...query.data.rules, enforcement]} />;
}

export function RulesScreen(): ReactNode {
  return (
    <ScrollScreen title="Community rules" home="/">
      <Rules />
    </ScrollScreen>
  );
}

/** The rules unfold in place, so that nothing typed in the sheet is lost. */
export function RulesAgreement(): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      <Tap aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.agreement}>
        <Text variant="small" tone="quiet">
          By joining you agree to the{" "}
          <Text variant="smallStrong" tone="accent">
            community rules
          </Text>
          .
        </Text>
      </Tap>
      {unfolded && <Rules />}
    </>
  );
}

const styles = StyleSheet.create({ agreement: { justifyContent: "center", marginVertical: -8 } });
