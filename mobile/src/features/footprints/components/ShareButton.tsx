import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Flag } from "@wayflag/contract/footprints";
import { Button } from "@/components/Button";
import { PILL_RADIUS } from "@/constants/theme";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import { pictureSharing } from "../device/share-picture";
import { handOverPicture, makeSharePicture, type SharePicture } from "../usecases/share-map";
import { SharePreview } from "./SharePreview";

/** One tap opens the share sheet, unless there is a choice to make or no sheet to open. */
export function ShareButton({ flags }: { flags: Flag[] }): ReactNode {
  const { displayName } = useMember().account;
  const [preview, setPreview] = useState<SharePicture | null>(null);
  const privatePosts = flags.reduce((sum, flag) => sum + flag.privatePosts, 0);
  const sharing = useMutation({
    async mutationFn() {
      const picture = await makeSharePicture(displayName, flags, false);
      const isDirect = privatePosts === 0 && pictureSharing.hasSheet();
      if (!isDirect || !(await handOverPicture(picture))) setPreview(picture);
    },
  });

  return (
    <>
      <Button
        label="Share"
        icon={Share}
        busy={sharing.isPending}
        onPress={() => toastFailure(sharing.mutateAsync())}
        style={styles.pill}
      />
      {preview && (
        <SharePreview
          publicPicture={preview}
          privatePosts={privatePosts}
          makeFullPicture={() => makeSharePicture(displayName, flags, true)}
          onClose={() => setPreview(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pill: { minHeight: 48, borderRadius: PILL_RADIUS } });
