import { openFiles } from "../files";

const mockDisk = {
  documents: "file:///containers/old",
  files: new Map([["file:///library/a.jpg", "pixels"]]),
};

jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    create() {}
    async copy(target) {
      mockDisk.files.set(target.uri, mockDisk.files.get(this.uri));
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: {
      get document() {
        return mockDisk.documents;
      },
    },
  };
});

it("finds a draft's file by its key after the documents folder has moved", async () => {
  await openFiles("ana").save("key.jpg", "file:///library/a.jpg");
  mockDisk.documents = "file:///containers/new";
  mockDisk.files = new Map(
    [...mockDisk.files].map(([uri, bytes]) => [uri.replace("/old/", "/new/"), bytes]),
  );

  expect(mockDisk.files.get(await openFiles("ana").uriOf("key.jpg"))).toBe("pixels");
});
