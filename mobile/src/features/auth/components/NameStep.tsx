import type { ReactNode } from "react";
import { editProfile } from "@wayflag/contract/members";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";
import { updateAccount } from "@/lib/sign-in";
import { currentApi } from "@/lib/space/current-space";
import { useApiForm } from "@/lib/use-api-form";
import { closeSignInSheet } from "../stores/sign-in-sheet";

export function NameStep(): ReactNode {
  const form = useApiForm(editProfile.input, { displayName: "" }, async (values) => {
    updateAccount({ ...(await currentApi().call(editProfile, values)), needsName: false });
    closeSignInSheet();
  });
  return (
    <>
      <Text tone="quiet">Other travellers see this name beside your posts.</Text>
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <Button label="Continue" busy={form.busy} onPress={form.submit} />
    </>
  );
}
