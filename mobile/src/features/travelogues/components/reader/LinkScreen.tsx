import Link2Off from "lucide-react-native/icons/link-2-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { NotLoaded } from "@/components/NotLoaded";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Wordmark } from "@/components/Wordmark";
import { PostsLoading } from "@/features/posts/components/PostCard";
import { report } from "@/features/safety/usecases/report";
import { isFinal } from "@/lib/api/failures";
import { goToTab } from "@/lib/navigation";
import { useLinkedTravelogue } from "../../queries";
import { Reader } from "./Reader";

/** What a secret link opens, for anyone. */
export function LinkScreen({ token }: { token: string }): ReactNode {
  const query = useLinkedTravelogue(token);
  const toFeed = (
    <Button label="See what other travellers share" look="link" onPress={() => goToTab("/")} />
  );

  if (isFinal(query.error)) {
    return (
      <Screen>
        <Notice
          icon={Link2Off}
          title="This link no longer works"
          message="Ask the person who sent it for a new one."
        >
          {toFeed}
        </Notice>
      </Screen>
    );
  }
  if (!query.data)
    return (
      <Screen>
        <NotLoaded query={query} skeleton={<PostsLoading />} />
      </Screen>
    );

  const { id, author } = query.data;
  return (
    <Screen edges={["bottom"]}>
      <Reader
        travelogue={query.data}
        footer={
          <>
            <Wordmark />
            {toFeed}
            <Button
              label="Report travelogue"
              look="link"
              onPress={() => report({ kind: "travelogue", id, linkToken: token })}
            />
          </>
        }
      >
        <View style={styles.author}>
          <Avatar member={author} />
          <Text variant="strong" style={styles.name}>
            {author.displayName}
          </Text>
        </View>
      </Reader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 6 },
  name: { flexShrink: 1, minWidth: 0 },
});
