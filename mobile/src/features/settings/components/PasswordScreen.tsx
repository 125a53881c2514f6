import type { ReactNode } from "react";
import { z } from "zod";
import { newPassword, setPassword } from "@wayflag/contract/auth";
import { LIMITS } from "@wayflag/contract/limits";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineError } from "@/components/InlineError";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Text } from "@/components/Text";
import { goBack } from "@/lib/navigation";
import { updateAccount } from "@/lib/sign-in";
import { useMember } from "@/lib/space/hooks";
import { showToast } from "@/lib/toast";
import { useApiForm } from "@/lib/use-api-form";
import { NO_PROOF, useProof } from "../hooks/use-proof";
import { ProofField } from "./ProofField";

export function PasswordScreen(): ReactNode {
  const { account, space } = useMember();
  const proof = useProof();
  const form = useApiForm(
    z.object({ ...proof.shape, newPassword }),
    { ...NO_PROOF, newPassword: "" },
    async (values) => {
      updateAccount(await space.api.call(setPassword, values));
      goBack("/settings");
      showToast("Your new password is set.");
    },
  );
  return (
    <ScrollScreen
      title={account.hasPassword ? "Change password" : "Set a password"}
      home="/settings"
    >
      <Text tone="quiet">
        First show that it is you. A new password signs out your other devices.
      </Text>
      <ProofField proof={proof}>
        <FormField
          control={form.control}
          {...proof.field}
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      </ProofField>
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        placeholder={`At least ${LIMITS.passwordMin} characters`}
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <Button label="Save password" busy={form.busy} onPress={form.submit} />
    </ScrollScreen>
  );
}
