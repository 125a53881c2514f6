// One lazy chunk in browsers: the tag reader and the table of time zones are large.
export { settleCaptureTimes } from "./capture-times";
export { readPhotoCapture } from "./photo-tags";
export { readVideoCapture } from "./video-tags";
