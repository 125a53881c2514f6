import { useState } from "react";
import { z } from "zod";
import { password, signInCode, type Proof } from "@wayflag/contract/auth";
import { useMember } from "@/lib/space/hooks";

type ProofKind = keyof Proof;

export interface ProofChoice {
  kind: ProofKind;
  choose: (kind: ProofKind) => void;
  /** For the form's schema. The field that isn't chosen is left out of the call. */
  shape: Record<ProofKind, z.ZodType<string | undefined, string>>;
  /** For the form's field. */
  field: { name: ProofKind; kind: ProofKind; label: string };
}

export const NO_PROOF = { password: "", code: "" };

const leftOut = z.string().transform(() => undefined);

/** Lets the member prove who they are, by their password or by a mailed code. */
export function useProof(): ProofChoice {
  const [kind, choose] = useState<ProofKind>(useMember().account.hasPassword ? "password" : "code");
  const byCode = kind === "code";
  return {
    kind,
    choose,
    shape: { password: byCode ? leftOut : password, code: byCode ? signInCode : leftOut },
    field: { name: kind, kind, label: byCode ? "Code" : "Current password" },
  };
}
