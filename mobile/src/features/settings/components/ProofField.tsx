import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import { Fragment, type ReactNode } from "react";
import { requestCode } from "@wayflag/contract/auth";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";
import { explain } from "@/lib/api/failures";
import { useMember } from "@/lib/space/hooks";
import type { ProofChoice } from "../hooks/use-proof";

export function CodeSender(): ReactNode {
  const { account, space } = useMember();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => space.api.call(requestCode, { email: account.email }),
  });
  return (
    <>
      <Button
        label={isSuccess ? "Send a new code" : "Email me a code"}
        look="quiet"
        icon={Mail}
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && <InlineError message={explain(error)} />}
      {isSuccess && (
        <Text role="status" variant="small" tone="quiet">
          We sent six digits to {account.email}. They work for 10 minutes.
        </Text>
      )}
    </>
  );
}

/** Puts the ways to get a code, or to use the password, around the form's own field. */
export function ProofField({
  proof: { kind, choose },
  children,
}: {
  proof: ProofChoice;
  children: ReactNode;
}): ReactNode {
  const { hasPassword } = useMember().account;
  const byCode = kind === "code";
  return (
    <>
      {byCode && <CodeSender />}
      <Fragment key={kind}>{children}</Fragment>
      {hasPassword && (
        <Button
          label={byCode ? "Use my password instead" : "Forgot it? Use a code"}
          look="link"
          onPress={() => choose(byCode ? "password" : "code")}
        />
      )}
    </>
  );
}
