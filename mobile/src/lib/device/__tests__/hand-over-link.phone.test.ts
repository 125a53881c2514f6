import { Platform, Share } from "react-native";
import { handOverLink } from "../hand-over-link";

const url = "https://wayflag.example/members/1";

it.each([
  ["ios", { url }],
  ["android", { message: url }],
])(
  "gives the link to the share sheet of %s once, in the field that it reads",
  async (system, content) => {
    jest.replaceProperty(Platform, "OS", system);
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    expect(await handOverLink(url, "Ana")).toBe(false);
    expect(share).toHaveBeenLastCalledWith({ ...content, title: "Ana" });
  },
);
