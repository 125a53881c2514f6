import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { requestExport } from "@wayflag/contract/account";
import { Row } from "@/components/Rows";
import { askToConfirm } from "@/lib/ask";
import { currentApi } from "@/lib/space/current-space";
import { download } from "../device/download";

function confirmExport(): void {
  askToConfirm(
    {
      title: "Export your data",
      message:
        "You get one ZIP with your photos and videos, all that you wrote, and your footprints as a map file. It can be large, so Wi-Fi is best.",
    },
    {
      label: "Download",
      run: async () => download((await currentApi().call(requestExport, {})).url),
    },
  );
}

export function ExportRow(): ReactNode {
  return <Row icon={Download} title="Export your data" onPress={confirmExport} />;
}
