import { skipToken, useQuery } from "@tanstack/react-query";
import { useMember } from "@/lib/space/hooks";
import { FROM_STORED_FILE } from "../queries";

/** A URI that shows a stored file. */
export function useFileUri(key: string | null): string | undefined {
  const { files } = useMember().space;
  return useQuery({
    ...FROM_STORED_FILE,
    queryKey: ["file-uri", key],
    queryFn: key ? () => files.uriOf(key) : skipToken,
  }).data;
}
