import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { visibility, type Visibility } from "@wayflag/contract/posts";
import { Row } from "@/components/Rows";
import { offerChoices } from "@/lib/ask";

const OPTIONS = {
  public: { label: "Public", icon: Globe },
  private: { label: "Private", icon: Lock },
};

interface Props {
  value: Visibility;
  /** What each choice means for the thing being published. */
  details: Record<Visibility, string>;
  onChange: (value: Visibility) => void;
}

export function VisibilityRow({ value, details, onChange }: Props): ReactNode {
  function offer(): void {
    offerChoices(
      { title: "Who can see this?" },
      visibility.options.map((option) => ({
        ...OPTIONS[option],
        detail: details[option],
        selected: option === value,
        run: () => onChange(option),
      })),
    );
  }
  return (
    <Row
      icon={OPTIONS[value].icon}
      title={OPTIONS[value].label}
      detail={details[value]}
      onPress={offer}
    />
  );
}
