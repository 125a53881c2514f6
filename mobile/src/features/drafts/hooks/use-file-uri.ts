import { skipToken, useQuery } from "@tanstack/react-query";
import { useMember } from "@/lib/space/hooks";

/** A URI that shows a stored file. */
export function useFileUri(key: string | null): string | undefined {
  const { files } = useMember().space;
  return useQuery({
    queryKey: ["file-uri", key],
    queryFn: key ? () => files.uriOf(key) : skipToken,
    networkMode: "always",
    staleTime: "static",
    gcTime: 60_000,
    meta: { fleeting: true },
  }).data;
}
