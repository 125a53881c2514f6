import type { SignedIn } from "@wayflag/contract/auth";

export type Step = "logIn" | "signUp" | "codeRequest" | "code" | "name" | "accessEnded";

export interface StepProps {
  /** The address as typed so far. It follows the member from step to step. */
  email: string;
  goTo: (step: Step, email: string) => void;
  onSignedIn: (signedIn: SignedIn) => void;
}
