import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { logIn, signUp } from "@wayflag/contract/auth";
import { LIMITS } from "@wayflag/contract/limits";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineError } from "@/components/InlineError";
import { guestApi } from "@/lib/api/connect";
import { hasMouse } from "@/lib/device/mouse";
import { useApiForm } from "@/lib/use-api-form";
import type { StepProps } from "../lib/steps";
import { RulesAgreement } from "./Rules";

export function LogInStep({ email, goTo, onSignedIn }: StepProps): ReactNode {
  const form = useApiForm(logIn.input, { email, password: "" }, async (values) =>
    onSignedIn(await guestApi.call(logIn, values)),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        autoFocus={hasMouse()}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      <Button
        label="Email me a code instead"
        look="quiet"
        icon={Mail}
        onPress={() => goTo("codeRequest", form.getValues("email"))}
      />
      <Button
        label="New here? Sign up"
        look="link"
        onPress={() => goTo("signUp", form.getValues("email"))}
      />
    </>
  );
}

export function SignUpStep({ email, goTo, onSignedIn }: StepProps): ReactNode {
  const form = useApiForm(signUp.input, { displayName: "", email, password: "" }, async (values) =>
    onSignedIn(await guestApi.call(signUp, values)),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        kind="newPassword"
        placeholder={`At least ${LIMITS.passwordMin} characters`}
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <RulesAgreement />
      <Button label="Create account" busy={form.busy} onPress={form.submit} />
      <Button
        label="Have an account? Sign in"
        look="link"
        onPress={() => goTo("logIn", form.getValues("email"))}
      />
    </>
  );
}
