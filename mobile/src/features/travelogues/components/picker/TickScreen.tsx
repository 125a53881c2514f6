import { useMutation } from "@tanstack/react-query";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TOO_MANY_BLOCKS } from "@wayflag/contract/travelogues";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { InlineError } from "@/components/InlineError";
import { Screen, ScreenFoot } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import { useBackButton } from "@/lib/use-back-button";
import { formatCount } from "@/lib/wording";
import type { Candidate } from "../../lib/candidates";
import { suggestPhotos } from "../../lib/suggestion";
import type { DraftPhoto } from "../../lib/travelogue-draft";
import { takePhotos } from "../../usecases/take-photos";
import { DayGrid } from "./DayGrid";

const idsOf = (photos: Candidate[]): Set<string> => new Set(photos.map(({ id }) => id));

interface Props {
  photos: Candidate[];
  startsWithSuggestion: boolean;
  room: number;
  onBack: () => void;
  onDone: (photos: DraftPhoto[]) => Promise<void>;
}

export function TickScreen({
  photos,
  startsWithSuggestion,
  room,
  onBack,
  onDone,
}: Props): ReactNode {
  const { space } = useMember();
  const [ticked, setTicked] = useState(() =>
    idsOf(startsWithSuggestion ? suggestPhotos(photos) : []),
  );
  const [prepared, setPrepared] = useState(0);
  useBackButton(onBack);
  const taking = useMutation({
    async mutationFn() {
      const taken = await takePhotos(
        space,
        photos.filter(({ id }) => ticked.has(id)),
        setPrepared,
      );
      if (taken.length > 0) await onDone(taken);
    },
  });

  function tick(changed: Candidate[], isTicked: boolean): void {
    const ids = idsOf(changed);
    setTicked(
      (earlier) =>
        new Set(isTicked ? [...earlier, ...ids] : [...earlier].filter((id) => !ids.has(id))),
    );
  }

  return (
    <Screen>
      <TopBar
        title={`${formatCount(ticked.size)} of ${formatCount(photos.length)} ticked`}
        onBack={onBack}
      />
      <View style={styles.chips}>
        <Chip
          label="Suggest for me"
          icon={Sparkles}
          onPress={() => setTicked(idsOf(suggestPhotos(photos)))}
        />
        <Chip label="All" onPress={() => tick(photos, true)} />
        <Chip label="None" onPress={() => tick(photos, false)} />
      </View>
      <DayGrid photos={photos} ticked={ticked} onTick={tick} />
      <ScreenFoot>
        {ticked.size > room && <InlineError message={TOO_MANY_BLOCKS} />}
        <Button
          label={taking.isPending ? `Preparing ${prepared + 1} of ${ticked.size}` : "Next"}
          busy={taking.isPending}
          disabled={ticked.size === 0 || ticked.size > room}
          onPress={() => toastFailure(taking.mutateAsync())}
        />
      </ScreenFoot>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
});
