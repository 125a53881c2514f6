import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import { editProfile } from "@wayflag/contract/members";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineError } from "@/components/InlineError";
import { LengthNote } from "@/components/LengthNote";
import { ScrollScreen } from "@/components/ScrollScreen";
import { askToConfirm } from "@/lib/ask";
import { goBack } from "@/lib/navigation";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import { useApiForm } from "@/lib/use-api-form";
import { pickAvatar, saveProfile } from "../usecases/save-profile";

export function EditProfileScreen(): ReactNode {
  const { account, space } = useMember();
  const navigation = useNavigation();
  const [pickedUri, setPickedUri] = useState<string | null>();
  const avatarUrl = pickedUri === undefined ? account.avatarUrl : pickedUri;
  const form = useApiForm(
    editProfile.input,
    { displayName: account.needsName ? "" : account.displayName, bio: account.bio },
    async (words) => {
      await saveProfile(space, words, pickedUri);
      if (navigation.isFocused()) goBack("/me");
    },
  );
  const bio = useWatch({ control: form.control, name: "bio" }) ?? "";

  usePreventRemove((form.formState.isDirty || pickedUri !== undefined) && !form.busy, ({ data }) =>
    askToConfirm(
      { title: "Discard your changes?" },
      { label: "Discard", run: () => navigation.dispatch(data.action) },
    ),
  );

  const pick = (): void => toastFailure(pickAvatar().then((uri) => uri && setPickedUri(uri)));

  return (
    <ScrollScreen title="Edit profile" home="/me">
      <View style={styles.portrait}>
        <Avatar member={{ ...account, avatarUrl }} size={96} />
        <View style={styles.choices}>
          <Button label={avatarUrl ? "Change photo" : "Add a photo"} look="link" onPress={pick} />
          {!!avatarUrl && (
            <Button label="Remove photo" look="link" onPress={() => setPickedUri(null)} />
          )}
        </View>
      </View>
      <FormField control={form.control} name="displayName" label="Name" autoComplete="name" />
      <View style={styles.bio}>
        <FormField
          control={form.control}
          name="bio"
          label="Bio"
          placeholder="How do you like to travel?"
          multiline
          error=""
        />
        <LengthNote text={bio} max={LIMITS.bio} />
      </View>
      <InlineError message={form.failure} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: "center", gap: 4, paddingTop: 8 },
  choices: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  bio: { gap: 6 },
});
