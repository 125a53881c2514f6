import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import type { Travelogue } from "@wayflag/contract/travelogues";
import { IconButton } from "@/components/IconButton";
import { MemberLink } from "@/components/MemberLink";
import { NotLoaded } from "@/components/NotLoaded";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Row, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { PostsLoading } from "@/features/posts/components/PostCard";
import { openProfile } from "@/features/posts/usecases/post-actions";
import { reportChoice } from "@/features/safety/usecases/report";
import { isGone } from "@/lib/api/failures";
import { askToConfirm, offerChoices, type Choice } from "@/lib/ask";
import { newId } from "@/lib/ids";
import { goBack } from "@/lib/navigation";
import { useMember, useQueued } from "@/lib/space/hooks";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast, toastFailure } from "@/lib/toast";
import { counted } from "@/lib/wording";
import { removeTravelogue, sendFlag } from "../../errands";
import { useSending, useTravelogue } from "../../queries";
import { discardTravelogueDraft, startTravelogueEdit } from "../../usecases/drafting";
import { SendingScreen } from "../SendingScreen";
import { FloatingBar } from "./FloatingBar";
import { LinkSheet } from "./LinkSheet";
import { Reader } from "./Reader";

function authorChoices(space: MemberSpace, travelogue: Travelogue): Choice[] {
  const { id } = travelogue;
  async function edit(): Promise<void> {
    await startTravelogueEdit(space, travelogue);
    router.push(`/travelogues/${id}/edit`);
  }
  async function remove(): Promise<void> {
    goBack("/travelogues");
    await space.outbox.add(removeTravelogue, { id });
    await discardTravelogueDraft(space, id);
  }
  const question = {
    title: "Delete this travelogue?",
    message: "Its texts and its link go with it. Your posts keep their photos.",
  };
  return [
    { label: "Edit", icon: Pencil, run: edit },
    {
      label: "Delete",
      icon: Trash,
      destructive: true,
      run: () => askToConfirm(question, { label: "Delete travelogue", run: remove }),
    },
  ];
}

function FlagOffer({
  travelogue: { id: travelogueId, unflaggedPlaceIds = [] },
}: {
  travelogue: Travelogue;
}): ReactNode {
  const { outbox } = useMember().space;
  const [accepted, setAccepted] = useState(false);
  const isQueued = useQueued(sendFlag).some(({ payload }) => payload.travelogueId === travelogueId);
  if (accepted || isQueued || unflaggedPlaceIds.length === 0) return null;

  function accept(): void {
    setAccepted(true);
    toastFailure(
      Promise.all(
        unflaggedPlaceIds.map((placeId) =>
          outbox.add(sendFlag, { travelogueId, placeId, id: newId() }),
        ),
      ),
    );
    showToast(`Adding ${counted(unflaggedPlaceIds.length, "flag")} to your map.`);
  }
  return (
    <RowGroup>
      <Row
        icon={Flag}
        title={`Add ${counted(unflaggedPlaceIds.length, "place")} to your map`}
        detail="One private post for each place with no flag yet"
        onPress={accept}
      />
    </RowGroup>
  );
}

function PublishedTravelogue({ id }: { id: string }): ReactNode {
  const { account, space } = useMember();
  const query = useTravelogue(id);
  const [sharing, setSharing] = useState(false);
  const [onPhoto, setOnPhoto] = useState(true);
  const travelogue = query.data;
  if (!travelogue || isGone(query.error)) {
    return (
      <Screen>
        <TopBar title="Travelogue" />
        <NotLoaded query={query} skeleton={<PostsLoading />} />
      </Screen>
    );
  }

  const { author } = travelogue;
  const isOwn = author.id === account.id;
  const offerOptions = (): void =>
    offerChoices(
      { title: "Travelogue" },
      isOwn ? authorChoices(space, travelogue) : [reportChoice({ kind: "travelogue", id })],
    );
  return (
    <Screen edges={["bottom"]}>
      <Reader travelogue={travelogue} onCoverShownChange={setOnPhoto}>
        {isOwn ? (
          <FlagOffer travelogue={travelogue} />
        ) : (
          <MemberLink member={author} onPress={() => openProfile(author.id)} />
        )}
      </Reader>
      <OfflineBanner />
      <FloatingBar title={travelogue.title} onPhoto={onPhoto}>
        {isOwn && (
          <IconButton
            icon={Link}
            label="Secret link"
            onPhoto={onPhoto}
            onPress={() => setSharing(true)}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label="Travelogue options"
          onPhoto={onPhoto}
          onPress={offerOptions}
        />
      </FloatingBar>
      {sharing && <LinkSheet travelogue={travelogue} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

export function TravelogueScreen({ id }: { id: string }): ReactNode {
  const entry = useSending(id);
  return entry ? <SendingScreen id={id} entry={entry} /> : <PublishedTravelogue id={id} />;
}
