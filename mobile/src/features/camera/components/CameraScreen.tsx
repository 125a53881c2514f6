import { impactAsync } from "expo-haptics";
import { useIsFocused } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import MicOff from "lucide-react-native/icons/mic-off";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Blackout } from "@/components/Blackout";
import { PageTitle } from "@/components/PageTitle";
import { PhotoTag } from "@/components/PhotoTag";
import { Screen } from "@/components/Screen";
import type { Draft } from "@/features/drafts/lib/draft";
import { useVideoSupport } from "@/features/drafts/queries";
import { useMember } from "@/lib/space/hooks";
import { useAppActive } from "@/lib/use-app-active";
import { watchPosition } from "../device/watch-position";
import { useSelfTimer } from "../hooks/use-self-timer";
import { Locator } from "../lib/locator";
import { recordedSegments, roomMs } from "../lib/segments";
import type { CameraState } from "../lib/viewfinder";
import { useCameraSettings } from "../stores/camera-settings";
import { closeCamera } from "../usecases/close-camera";
import { Shoot } from "../usecases/shoot";
import { CameraFoot, type Library } from "./CameraFoot";
import { CameraTools } from "./CameraTools";
import { CameraTrouble } from "./CameraTrouble";
import { ExposureSlider } from "./ExposureSlider";
import { RatioPicker } from "./RatioPicker";
import { SegmentBar } from "./SegmentBar";
import { Blink, Countdown } from "./ShotSignals";
import { PhotoShutter, VideoShutter } from "./Shutters";
import { Stage } from "./Stage";

interface Props {
  draft: Draft | undefined;
  library: Library;
  onNext: (draftId: string) => void;
}

function OpenCamera({ shoot, draft, library, onNext }: Props & { shoot: Shoot }): ReactNode {
  const { space } = useMember();
  const { mode, timerSeconds } = useCameraSettings();
  const active = useAppActive();
  const videoIsOff = !useVideoSupport() && mode === "video";
  const [camera, setCamera] = useState<CameraState>({});
  const [tries, setTries] = useState(0);
  const [shotCount, setShotCount] = useState(0);
  const { unsaved, recordingSince, savingMs } = useStore(shoot.state);
  const locationDenied = useStore(shoot.locator.state, ({ denied }) => denied);

  const trouble = videoIsOff ? "no video" : camera.trouble;
  const lens = trouble ? undefined : camera.lens;
  const segments = recordedSegments(draft?.items ?? []);

  // A phone shows one permission dialog at a time, so location waits for the camera's answer.
  const [hasOpened, setHasOpened] = useState(false);
  if (lens && !hasOpened) setHasOpened(true);
  useEffect(() => (hasOpened ? shoot.locator.hold() : undefined), [shoot, hasOpened]);
  useEffect(() => {
    if (active) shoot.locator.renewFix();
  }, [shoot, active]);

  function takePhoto(): void {
    if (!lens || !shoot.takePhoto(lens)) return;
    void impactAsync();
    setShotCount(shotCount + 1);
  }
  const { secondsLeft, start, cancel } = useSelfTimer(takePhoto);

  function pressShutter(): void {
    if (secondsLeft !== null) cancel();
    else if (timerSeconds > 0) start(timerSeconds);
    else takePhoto();
  }

  // Leaving the app or changing camera ends what was under way. A long enough segment is kept.
  useEffect(
    () => () => {
      cancel();
      shoot.endSegment();
    },
    [lens, shoot, cancel],
  );

  return (
    <>
      <CameraTools lens={lens} onClose={() => closeCamera(space)} />
      <View style={styles.middle}>
        {!videoIsOff && (
          <Stage key={tries} lens={lens} active={active} onState={setCamera}>
            {lens && mode === "video" && !lens.hasSound && (
              <PhotoTag icon={MicOff} label="No microphone: video will be silent" />
            )}
            {lens && locationDenied && (
              <PhotoTag icon={MapPinOff} label="Location is off: pick the place later" />
            )}
          </Stage>
        )}
        {shotCount > 0 && <Blink key={`blink ${shotCount}`} />}
        {secondsLeft !== null && <Countdown secondsLeft={secondsLeft} />}
        {lens?.canExpose && mode === "photo" && <ExposureSlider />}
        {lens && mode === "photo" && <RatioPicker />}
        {trouble && (
          <CameraTrouble trouble={trouble} library={library} onRetry={() => setTries(tries + 1)} />
        )}
      </View>
      {mode === "video" && !trouble && (
        <SegmentBar
          segments={segments}
          recordingSince={recordingSince}
          savingMs={savingMs}
          busy={unsaved > 0}
          onDeleteLast={() => shoot.deleteLastSegment()}
        />
      )}
      <CameraFoot
        itemCount={draft?.items.length ?? 0}
        busy={unsaved > 0 || secondsLeft !== null}
        canFlip={lens?.canFlip ?? false}
        library={library}
        onNext={() => draft && onNext(draft.id)}
      >
        {mode === "photo" ? (
          <PhotoShutter disabled={!lens} counting={secondsLeft !== null} onPress={pressShutter} />
        ) : (
          <VideoShutter
            disabled={!lens}
            full={roomMs(segments) === 0}
            recording={recordingSince !== null}
            onHeldChange={(held) => (held && lens ? shoot.startSegment(lens) : shoot.endSegment())}
          />
        )}
      </CameraFoot>
    </>
  );
}

/** A tab stays mounted behind other screens, so the camera is there only while it has the focus. */
export function CameraScreen(props: Props): ReactNode {
  const { space } = useMember();
  const [shoot] = useState(() => new Shoot(space, new Locator(watchPosition, space.clock)));
  return (
    <Blackout>
      <PageTitle title="Camera" />
      <Screen>{useIsFocused() && <OpenCamera shoot={shoot} {...props} />}</Screen>
    </Blackout>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, userSelect: "none" } });
