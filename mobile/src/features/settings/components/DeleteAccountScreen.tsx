import Images from "lucide-react-native/icons/images";
import MessageSquare from "lucide-react-native/icons/message-square";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { z } from "zod";
import { deleteAccount } from "@wayflag/contract/account";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineError } from "@/components/InlineError";
import { Row, RowGroup } from "@/components/Rows";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Text } from "@/components/Text";
import { goToTab } from "@/lib/navigation";
import { saveSignIn } from "@/lib/sign-in";
import { useMember } from "@/lib/space/hooks";
import { showToast } from "@/lib/toast";
import { useApiForm } from "@/lib/use-api-form";
import { NO_PROOF, useProof } from "../hooks/use-proof";
import { ExportRow } from "./ExportRow";
import { ProofField } from "./ProofField";

export function DeleteAccountScreen(): ReactNode {
  const { space } = useMember();
  const proof = useProof();
  const form = useApiForm(z.object(proof.shape), NO_PROOF, async (values) => {
    await space.api.call(deleteAccount, values);
    goToTab("/");
    saveSignIn(null);
    await space.erase();
    showToast("Your account is deleted. Safe travels.");
  });
  return (
    <ScrollScreen title="Delete account" home="/settings">
      <Text tone="quiet">All of this is deleted at once, and no one can bring it back.</Text>
      <RowGroup>
        <Row icon={UserX} title="Your profile" detail="With your email and every sign-in" />
        <Row
          icon={Images}
          title="Posts and travelogues"
          detail="With their files, your flags and the drafts on this device"
        />
        <Row
          icon={MessageSquare}
          title="Messages, comments and likes"
          detail="Each conversation goes for both of you"
        />
      </RowGroup>
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <ProofField proof={proof}>
        <FormField control={form.control} {...proof.field} />
      </ProofField>
      <InlineError message={form.failure} />
      <Button label="Delete my account" busy={form.busy} onPress={form.submit} />
    </ScrollScreen>
  );
}
