import { useState, type ReactNode } from "react";
import type { SignedIn } from "@wayflag/contract/auth";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { saveSignIn } from "@/lib/sign-in";
import type { Step, StepProps } from "../lib/steps";
import { closeSignInSheet, needsName, useSignInSheet } from "../stores/sign-in-sheet";
import { CodeRequestStep, CodeStep } from "./CodeSteps";
import { NameStep } from "./NameStep";
import { LogInStep, SignUpStep } from "./PasswordSteps";

function AccessEndedStep(): ReactNode {
  return (
    <>
      <Text tone="quiet">
        This address had not been confirmed before. To be sure that the account is yours alone, we
        ended its earlier password and signed out its other devices. You can set a new password in
        Settings.
      </Text>
      <Button label="Continue" onPress={closeSignInSheet} />
    </>
  );
}

const STEPS: Record<Step, { title: string; Body: (props: StepProps) => ReactNode }> = {
  logIn: { title: "Sign in to Wayflag", Body: LogInStep },
  signUp: { title: "Join Wayflag", Body: SignUpStep },
  codeRequest: { title: "Sign in with a code", Body: CodeRequestStep },
  code: { title: "Check your email", Body: CodeStep },
  name: { title: "What should we call you?", Body: NameStep },
  accessEnded: { title: "Your email is confirmed", Body: AccessEndedStep },
};

function SignInFlow(): ReactNode {
  const [{ step, email }, setPosition] = useState<{ step: Step; email: string }>({
    step: needsName() ? "name" : "logIn",
    email: "",
  });

  function enter({ user, accessToken, refreshToken, earlierAccessEnded }: SignedIn): void {
    saveSignIn({ account: user, tokens: { accessToken, refreshToken } });
    if (user.needsName) setPosition({ step: "name", email });
    else if (earlierAccessEnded) setPosition({ step: "accessEnded", email });
    else closeSignInSheet();
  }

  const { title, Body } = STEPS[step];
  return (
    <Sheet title={title} onClose={closeSignInSheet}>
      <Body
        email={email}
        goTo={(next, typed) => setPosition({ step: next, email: typed })}
        onSignedIn={enter}
      />
    </Sheet>
  );
}

export function SignInHost(): ReactNode {
  return useSignInSheet() && <SignInFlow />;
}
