import { describe, expect, it, onTestFinished, vi } from "vitest";
import { KYOTO, makePhoto, quarters } from "@wayflag/test/photos";
import { settleCaptureTimes } from "../capture-times";
import { readPhotoCapture } from "../photo-tags";

process.env.TZ = "Europe/Berlin";

const FILE_TIME = Date.parse("2026-08-01T12:00:00Z");
const read = async (tags) =>
  readPhotoCapture(await makePhoto({ width: 8, height: 8, ...tags }), FILE_TIME);
const timesOf = async (...photos) =>
  settleCaptureTimes(await Promise.all(photos.map(read))).map(({ takenAt }) => takenAt);

describe("a photo's position", () => {
  it.each([
    ["south and west", { lat: -22.9519, lng: -43.2105 }, { lat: -22.9519, lng: -43.2105 }],
    ["on the prime meridian", { lat: 51.4779, lng: 0 }, { lat: 51.4779, lng: 0 }],
    ["exactly 0, 0", { lat: 0, lng: 0 }, null],
    ["missing", undefined, null],
  ])("is read rightly when it is %s", async (_, at, position) => {
    expect((await read({ at })).position).toEqual(position);
  });

  it("is none for an empty GPS block", async () => {
    const bytes = await quarters()
      .withExif({ IFD3: { GPSLatitude: "0/0 0/0 0/0", GPSLongitude: "0/0 0/0 0/0" } })
      .jpeg()
      .toBuffer();
    expect(readPhotoCapture(bytes, FILE_TIME).position).toBeNull();
  });

  it("and time come from XMP when EXIF has none", async () => {
    const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/"
        exif:GPSLatitude="33,30.0S" exif:GPSLongitude="70,45,0W" xmp:CreateDate="2015-07-03T10:04:45-04:00"/></rdf:RDF></x:xmpmeta>`;
    const [capture] = settleCaptureTimes([
      readPhotoCapture(await quarters().withXmp(xmp).jpeg().toBuffer(), FILE_TIME),
    ]);
    expect(capture).toMatchObject({
      position: { lat: -33.5, lng: -70.75 },
      takenAt: "2015-07-03T10:04:45.000-04:00",
    });
  });
});

describe("a photo's time", () => {
  it("puts late evening in Tokyo before that day's morning in Honolulu", async () => {
    const [tokyo, honolulu] = await timesOf(
      { taken: "2026:03:05 23:30:00", offset: "+09:00" },
      { taken: "2026:03:05 11:00:00", offset: "-10:00" },
    );
    expect([tokyo, honolulu]).toEqual([
      "2026-03-05T23:30:00.000+09:00",
      "2026-03-05T11:00:00.000-10:00",
    ]);
    expect(Date.parse(tokyo)).toBeLessThan(Date.parse(honolulu));
  });

  it("takes the zone at its position, summer time included", async () => {
    const newYork = { lat: 40.71, lng: -74.01 };
    const times = await timesOf(
      { taken: "2026:03:08 01:30:00", at: newYork },
      { taken: "2026:03:08 03:30:00", at: newYork },
      { taken: "2026:04:03 00:10:00", at: KYOTO },
    );
    expect(times).toEqual([
      "2026-03-08T01:30:00.000-05:00",
      "2026-03-08T03:30:00.000-04:00",
      "2026-04-03T00:10:00.000+09:00",
    ]);
  });

  it("takes its neighbours' zone when it has neither offset nor position", async () => {
    const times = await timesOf(
      { taken: "2026:04:03 10:00:00", offset: "+09:00" },
      { taken: "2026:04:03 10:05:00" },
      { taken: "2026:04:03 10:10:00", offset: "+09:00" },
    );
    expect(times[1]).toBe("2026-04-03T10:05:00.000+09:00");
  });

  it("manages on a phone that doesn't know a zone's name", async () => {
    const { DateTimeFormat } = Intl;
    const older = vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
      if (/Kolkata|Etc/.test(options.timeZone)) throw new RangeError("Invalid timezone name!");
      return new DateTimeFormat(locale, options);
    });
    onTestFinished(() => older.mockRestore());
    const [agra, atSea] = [
      { lat: 27.175, lng: 78.042 },
      { lat: 10, lng: 62 },
    ];
    expect(
      await timesOf(
        { taken: "2026:04:03 10:00:00", at: agra },
        { taken: "2026:04:04 10:00:00", at: atSea },
      ),
    ).toEqual(["2026-04-03T10:00:00.000+05:30", "2026-04-04T10:00:00.000+05:30"]);
  });

  it("takes the device's zone when no neighbour is near in time", async () => {
    const [, alone] = await timesOf(
      { taken: "2026:04:03 10:00:00", offset: "+09:00" },
      { taken: "2026:01:10 10:05:00" },
    );
    expect(alone).toBe("2026-01-10T10:05:00.000+01:00");
  });

  it("is the file's date when the camera's clock was never set", async () => {
    expect(await timesOf({ taken: "0000:00:00 00:00:00" })).toEqual([
      "2026-08-01T14:00:00.000+02:00",
    ]);
  });
});
