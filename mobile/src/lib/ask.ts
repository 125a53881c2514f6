import type { LucideIcon } from "lucide-react-native";
import { create } from "zustand";
import { toastFailure } from "@/lib/toast";

export interface Choice {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  selected?: boolean;
  run: () => unknown;
}

interface Question {
  title: string;
  message?: string;
}

interface Asked extends Question {
  choices?: Choice[];
  confirm?: Choice;
}

export const useAsked = create<Asked | null>(() => null);

/** Opens a bottom sheet of choices. */
export function offerChoices(question: Question, choices: (Choice | false | undefined)[]): void {
  useAsked.setState({ ...question, choices: choices.filter((choice) => !!choice) }, true);
}

/** Opens a bottom sheet with one button that goes ahead and one that cancels. */
export function askToConfirm(question: Question, confirm: Pick<Choice, "label" | "run">): void {
  useAsked.setState({ ...question, confirm }, true);
}

/** Opens a bottom sheet for something that the member should not miss. */
export function tell(news: Required<Question>): void {
  useAsked.setState(news, true);
}

/** Closes the sheet, then runs the choice if one was made. */
export function answer(choice?: Choice): void {
  useAsked.setState(null, true);
  toastFailure(Promise.resolve(choice?.run()));
}
