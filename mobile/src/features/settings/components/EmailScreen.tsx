import MailCheck from "lucide-react-native/icons/mail-check";
import { useState, type ReactNode } from "react";
import { confirmEmail, correctEmail } from "@wayflag/contract/auth";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineError } from "@/components/InlineError";
import { Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { updateAccount } from "@/lib/sign-in";
import { useMember } from "@/lib/space/hooks";
import { useApiForm } from "@/lib/use-api-form";
import { CodeSender } from "./ProofField";

function CorrectionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account, space } = useMember();
  const form = useApiForm(
    correctEmail.input,
    { email: account.email, password: "" },
    async (values) => {
      updateAccount(await space.api.call(correctEmail, values));
      onClose();
    },
  );
  return (
    <Sheet title="Correct your address" onClose={onClose}>
      <FormField control={form.control} name="email" label="Email" kind="email" autoFocus />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <Button label="Save address" busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

function Confirmation(): ReactNode {
  const { account, space } = useMember();
  const [correcting, setCorrecting] = useState(false);
  const form = useApiForm(confirmEmail.input, { code: "" }, async (values) =>
    updateAccount(await space.api.call(confirmEmail, values)),
  );
  return (
    <>
      <Text tone="quiet">
        Confirm that <Text variant="strong">{account.email}</Text> is yours, so that you can always
        get back into your account.
      </Text>
      <CodeSender />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        kind="code"
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.failure} />
      <Button label="Confirm" busy={form.busy} onPress={form.submit} />
      <Button label="Wrong address? Correct it" look="link" onPress={() => setCorrecting(true)} />
      {correcting && <CorrectionSheet onClose={() => setCorrecting(false)} />}
    </>
  );
}

export function EmailScreen(): ReactNode {
  const { email, emailConfirmed } = useMember().account;
  return (
    <ScrollScreen title="Email" home="/settings">
      {emailConfirmed ? (
        <Notice
          icon={MailCheck}
          title="Your email is confirmed"
          message={`Codes go to ${email}. Other members never see it.`}
        />
      ) : (
        <Confirmation key={email} />
      )}
    </ScrollScreen>
  );
}
