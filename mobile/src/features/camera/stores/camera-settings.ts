import { rememberedStore } from "@/lib/remembered-store";
import type { Framing } from "../lib/framing";
import type { Facing, Mode } from "../lib/viewfinder";

interface CameraSettings extends Framing {
  mode: Mode;
  facing: Facing;
  exposureEv: number;
  /** 0 is off. */
  timerSeconds: number;
  flash: boolean;
  grid: boolean;
  zebra: boolean;
}

export const useCameraSettings = rememberedStore<CameraSettings>("camera", {
  mode: "photo",
  facing: "back",
  ratio: "4:3",
  turned: false,
  exposureEv: 0,
  timerSeconds: 0,
  flash: false,
  grid: false,
  zebra: true,
});

export function changeSettings(changes: Partial<CameraSettings>): void {
  useCameraSettings.setState(changes);
}
