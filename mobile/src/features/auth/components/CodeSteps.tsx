import type { ReactNode } from "react";
import { requestCode, verifyCode } from "@wayflag/contract/auth";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";
import { guestApi } from "@/lib/api/connect";
import { useApiForm } from "@/lib/use-api-form";
import type { StepProps } from "../lib/steps";
import { RulesAgreement } from "./Rules";

export function CodeRequestStep({ email, goTo }: StepProps): ReactNode {
  const form = useApiForm(requestCode.input, { email }, async (values) => {
    await guestApi.call(requestCode, values);
    goTo("code", values.email);
  });
  return (
    <>
      <Text tone="quiet">
        No password needed, so it also helps if you forgot yours. A new address gets a new account.
      </Text>
      <FormField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <RulesAgreement />
      <Button label="Send code" busy={form.busy} onPress={form.submit} />
      <Button
        label="Use a password instead"
        look="link"
        onPress={() => goTo("logIn", form.getValues("email"))}
      />
    </>
  );
}

export function CodeStep({ email, goTo, onSignedIn }: StepProps): ReactNode {
  const form = useApiForm(verifyCode.input, { email, code: "" }, async (values) =>
    onSignedIn(await guestApi.call(verifyCode, values)),
  );
  return (
    <>
      <Text tone="quiet">We sent six digits to {email}. They work for 10 minutes.</Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        kind="code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      <Button label="Send a new code" look="link" onPress={() => goTo("codeRequest", email)} />
    </>
  );
}
