import { expect, it, jest } from "@jest/globals";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { pictureSharing } from "../share-picture";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("hands the share sheet a file with the newest picture's bytes", async () => {
  await pictureSharing.handOver("data:image/png;base64,CQkJCQkJ", "map.png");
  await pictureSharing.handOver("data:image/png;base64,AQID", "map.png");

  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: "image/png", UTI: "public.png" });
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});
