import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { makeLink, revokeLink, type Travelogue } from "@wayflag/contract/travelogues";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { InlineError } from "@/components/InlineError";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { explain } from "@/lib/api/failures";
import { shareLink } from "@/lib/share-link";
import { useMember } from "@/lib/space/hooks";
import { travelogueKey } from "../../lib/keys";

export function LinkSheet({
  travelogue: { id, title, link, status },
  onClose,
}: {
  travelogue: Travelogue;
  onClose: () => void;
}): ReactNode {
  const { api, cache } = useMember().space;
  const {
    mutate: toggleLink,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => (link ? api.call(revokeLink, { id }) : api.call(makeLink, { id })),
    onSuccess: (next) =>
      cache.setQueryData<Travelogue>(
        travelogueKey(id),
        (travelogue) => travelogue && { ...travelogue, link: next },
      ),
  });

  const opens = status === "published";
  return (
    <Sheet title="Secret link" onClose={onClose}>
      <Text tone="quiet">
        Anyone with the link can read this travelogue in a browser, with no account. It shows your
        later edits, and opens nothing else of yours.
      </Text>
      {!opens && <Text>This is still a draft. A link opens once you edit and save it.</Text>}
      <InlineError message={error ? explain(error) : undefined} />
      {link ? (
        <>
          <Field label="Link" hideLabel readOnly selectTextOnFocus value={link.url} />
          <Button
            label="Share link"
            icon={Share}
            disabled={!opens}
            onPress={() => void shareLink({ title, url: link.url })}
          />
          <Button label="Revoke link" look="quiet" busy={isPending} onPress={() => toggleLink()} />
        </>
      ) : (
        <Button
          label="Make a link"
          disabled={!opens}
          busy={isPending}
          onPress={() => toggleLink()}
        />
      )}
    </Sheet>
  );
}
